import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CigarThumbnail } from '@/components/catalogue/CigarThumbnail';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useSession } from '@/hooks/useSession';
import { joinCaption } from '@/services/locale/formatter';
import type { Tasting } from '@/services/tastings/tasting';

import { ScoreText } from './ScoreText';

export const TastingCard = memo(function TastingCard({
  tasting,
}: {
  tasting: Tasting;
}): ReactElement {
  const { t, formatDate, formatShape } = useFormatter();
  const isSignedIn = useSession() !== null;

  const trailing = (
    <View style={styles.trailing}>
      <ScoreText finalScore={tasting.finalScore} container="row" />
      <View style={styles.marks}>
        {isSignedIn && tasting.syncState !== 'synced' && (
          <View role="img" aria-label={t('journal.awaitsSync')}>
            <Icon name="upload" size={15} color="textSecondary" />
          </View>
        )}
        {tasting.isFavourite && (
          <View role="img" aria-label={t('journal.favourite')}>
            <Icon name="heartFilled" size={15} color="accent" />
          </View>
        )}
      </View>
    </View>
  );

  return (
    <Card onPress={() => router.navigate(`/tasting/${tasting.id}`)}>
      <SummaryRow
        thumbnail={<CigarThumbnail cigar={tasting} photoName={tasting.photoUri} />}
        overline={tasting.brand}
        title={tasting.name}
        caption={joinCaption(
          tasting.vitola || formatShape(tasting.format),
          formatDate(tasting.tastedOn),
        )}
        trailing={trailing}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  trailing: { alignItems: 'center' },
  marks: { flexDirection: 'row', gap: spacing.xs },
});
