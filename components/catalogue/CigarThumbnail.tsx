import type { ReactElement } from 'react';

import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import type { DrawableCigar } from '@/services/illustration/cigarGeometry';

import { CigarIllustration } from './CigarIllustration';

interface CigarThumbnailProps {
  cigar: DrawableCigar;
  photoName?: string | null;
}

/** The photo covers the illustration, which remains the placeholder if the photo fails to load. */
export function CigarThumbnail({ cigar, photoName }: CigarThumbnailProps): ReactElement {
  return (
    <CedarBackdrop variant="thumbnail">
      <CigarIllustration cigar={cigar} isThumbnail />
      {photoName ? <StoredPhoto photoName={photoName} fit="cover" /> : null}
    </CedarBackdrop>
  );
}
