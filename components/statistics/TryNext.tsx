import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { CigarIllustration } from '@/components/catalogue/CigarIllustration';
import { ToTryButton } from '@/components/lists/ToTryButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { Icon } from '@/components/ui/Icon';
import { RowAccessory } from '@/components/ui/RowAccessory';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SummaryRow } from '@/components/ui/SummaryRow';
import { Touchable } from '@/components/ui/Touchable';
import { radius, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenCigar } from '@/hooks/useOpenCigar';
import { useIsPremium } from '@/hooks/usePremium';
import { hasPremiumDetails } from '@/services/billing/premiumRules';
import { joinCaption } from '@/services/locale/formatter';
import { describeReason } from '@/services/statistics/statisticsText';
import type { Suggestion } from '@/services/statistics/suggestions';

interface SuggestionCardProps {
  suggestion: Suggestion;
  width: number;
}

function SuggestionCard({ suggestion, width }: SuggestionCardProps): ReactElement {
  const formatter = useFormatter();
  const openCigar = useOpenCigar();
  const { cigar } = suggestion;
  const isLocked = !useIsPremium() && hasPremiumDetails(cigar);

  return (
    <Card style={[styles.card, { width }]}>
      <Touchable onPress={() => openCigar(cigar)} style={styles.summary}>
        <CedarBackdrop variant="hero" style={styles.backdrop}>
          {isLocked ? (
            <>
              <Icon name="lock" />
              <AppText variant="caption" align="center">
                {formatter.t('statistics.suggestions.locked')}
              </AppText>
            </>
          ) : (
            <CigarIllustration cigar={cigar} />
          )}
        </CedarBackdrop>
        <SummaryRow
          overline={joinCaption(cigar.brand, formatter.formatCountry(cigar.country))}
          title={cigar.name}
          caption={describeReason(suggestion, formatter)}
          trailing={<RowAccessory kind="chevron" />}
        />
      </Touchable>
      <ToTryButton cigar={cigar} />
    </Card>
  );
}

export function TryNext({ suggestions }: { suggestions: Suggestion[] }): ReactElement | null {
  const { t } = useTranslation();
  const pageWidth = useWindowDimensions().width - 2 * spacing.lg;
  // The edge of the next card shows that the row scrolls.
  const cardWidth = suggestions.length === 1 ? pageWidth : pageWidth - spacing.xl;
  if (suggestions.length === 0) return null;

  return (
    <>
      <SectionLabel>{t('statistics.suggestions.title')}</SectionLabel>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        snapToInterval={cardWidth + spacing.sm}
        decelerationRate="fast"
        style={styles.carousel}
        contentContainerStyle={styles.cards}
      >
        {suggestions.map((suggestion) => (
          <SuggestionCard key={suggestion.cigar.id} suggestion={suggestion} width={cardWidth} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  carousel: { marginHorizontal: -spacing.lg },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: { gap: spacing.md },
  summary: { flexGrow: 1, gap: spacing.md },
  backdrop: {
    minHeight: 88,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.input,
  },
});
