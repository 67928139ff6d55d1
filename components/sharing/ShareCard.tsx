import type { ComponentProps, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { StoredPhoto } from '@/components/photos/StoredPhoto';
import { PhaseChart } from '@/components/tastings/PhaseChart';
import { ScoreRing } from '@/components/tastings/ScoreRing';
import { AppText } from '@/components/ui/AppText';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { lightColors } from '@/constants/colors';
import { radius, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { ColorSchemeContext } from '@/hooks/useTheme';
import { joinCaption } from '@/services/locale/formatter';
import { createExcerpt } from '@/services/sharing/shareText';
import type { Tasting } from '@/services/tastings/tasting';

/** In points: 1080 × 1350 pixels on a 3× screen. */
export const CARD_SIZE = { width: 360, height: 450 };

// A longer name may not fit two lines of the large title.
const MAX_LARGE_NAME_LENGTH = 26;

function CardText(props: ComponentProps<typeof AppText>): ReactElement {
  return <AppText numberOfLines={1} {...props} allowFontScaling={false} />;
}

function CardHeading({ tasting }: { tasting: Tasting }): ReactElement {
  const { formatCountry, formatDate } = useFormatter();
  const isNameLong = tasting.name.length > MAX_LARGE_NAME_LENGTH;

  return (
    <View style={styles.heading}>
      <View style={styles.titles}>
        <CardText variant="label" color="accentText" numberOfLines={2}>
          {joinCaption(tasting.brand, formatCountry(tasting.country))}
        </CardText>
        <CardText variant="pageTitle" numberOfLines={4} style={isNameLong && styles.longName}>
          {tasting.name}
        </CardText>
        <CardText variant="caption" color="textSecondary">
          {joinCaption(formatDate(tasting.tastedOn), tasting.vitola)}
        </CardText>
      </View>
      {tasting.finalScore !== null && <ScoreRing finalScore={tasting.finalScore} />}
    </View>
  );
}

/** Has one layout on every phone: a fixed size, the light theme and no text scaling. */
export function ShareCard({ tasting, ref }: { tasting: Tasting; ref: Ref<View> }): ReactElement {
  const { t } = useTranslation();
  const excerpt = createExcerpt(tasting);

  return (
    <ColorSchemeContext value="light">
      <View ref={ref} collapsable={false} style={styles.card}>
        <CedarBackdrop variant="hero" style={styles.hero}>
          <CigarIllustration cigar={tasting} />
          {tasting.photoUri !== null && <StoredPhoto photoName={tasting.photoUri} fit="cover" />}
        </CedarBackdrop>
        <View style={styles.wordmark}>
          <CardText variant="cardTitle" color="headerAccent" style={styles.smallSerif}>
            {t('app.name')}
          </CardText>
        </View>
        <View style={styles.body}>
          <CardHeading tasting={tasting} />
          {excerpt !== '' && (
            <CardText variant="quote" numberOfLines={3} style={styles.smallSerif}>
              {excerpt}
            </CardText>
          )}
          {tasting.finalScore !== null && <PhaseChart phases={tasting.phases} />}
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  card: { ...CARD_SIZE, backgroundColor: lightColors.background },
  hero: { flex: 1, minHeight: 0, borderRadius: 0, paddingHorizontal: spacing.xxl },
  wordmark: {
    position: 'absolute',
    top: 0,
    left: spacing.xl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomLeftRadius: radius.tile,
    borderBottomRightRadius: radius.tile,
    backgroundColor: lightColors.headerBackground,
  },
  body: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.card,
    borderTopWidth: 2,
    borderTopColor: lightColors.accent,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  longName: { fontSize: 18, lineHeight: 21 },
  smallSerif: { fontSize: 15, lineHeight: 20 },
});
