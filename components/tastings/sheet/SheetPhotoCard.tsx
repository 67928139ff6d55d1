import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { CigarThumbnail } from '@/components/catalogue/CigarThumbnail';
import { CameraIcon } from '@/components/photos/CameraIcon';
import { PhotoMenu } from '@/components/photos/PhotoMenu';
import { Card } from '@/components/ui/Card';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { createPhotoFields, type CigarDetails } from '@/services/tastings/tasting';
import type { SheetStore } from '@/stores/sheetStore';

interface SheetPhotoCardProps {
  sheet: SheetStore;
  cigar: CigarDetails;
}

export function SheetPhotoCard({ sheet, cigar }: SheetPhotoCardProps): ReactElement {
  const { t } = useTranslation();
  const photoUri = useStore(sheet, ({ tasting }) => tasting.photoUri);
  const hasPhoto = useStore(sheet, ({ tasting }) => tasting.photoRemoteKey !== null);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isImporting, setIsImporting] = useState(false);

  return (
    <>
      <Card onPress={() => setIsMenuOpen(true)}>
        <SummaryRow
          thumbnail={<CigarThumbnail cigar={cigar} photoName={photoUri} />}
          title={hasPhoto ? t('photo.change') : t('photo.add')}
          caption={t('sheet.photoCaption')}
          trailing={<CameraIcon isImporting={isImporting} />}
        />
      </Card>
      <PhotoMenu
        isVisible={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        hasPhoto={hasPhoto}
        onChangeImporting={setIsImporting}
        getTarget={() => ({ kind: 'tasting', tastingId: sheet.getState().tasting.id })}
        onChangePhoto={(photoName) => sheet.applyEdit(() => createPhotoFields(photoName))}
      />
    </>
  );
}
