import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useIsTextLarge } from '@/hooks/useIsTextLarge';
import type { Phase } from '@/services/tastings/phases';

const ARTICLE_IDS: Record<Phase, string> = {
  appearance: 'preparation',
  coldDraw: 'preparation',
  first: 'lighting',
  second: 'phases',
  final: 'phases',
  overall: 'techniques',
};

interface PhaseHeadingProps {
  phase: Phase;
  score: number | null;
  onClearScore: () => void;
}

export function PhaseHeading({ phase, score, onClearScore }: PhaseHeadingProps): ReactElement {
  const { t } = useTranslation();
  const isTextLarge = useIsTextLarge();
  const phaseName = t(`phases.${phase}.name`);

  return (
    <View style={isTextLarge ? styles.column : styles.row}>
      <Touchable
        role="link"
        aria-label={t('sheet.guideLabel', { phaseName })}
        onPress={() => router.navigate(`/lesson/${ARTICLE_IDS[phase]}`)}
        style={[styles.control, styles.title]}
      >
        <AppText variant="cardTitle" style={styles.name}>
          {phaseName}
        </AppText>
        <Icon name="info" size={16} color="accentText" />
      </Touchable>
      {score === null ? (
        <AppText variant="caption" color="textSecondary">
          {t('sheet.notScored')}
        </AppText>
      ) : (
        <View style={styles.control}>
          <Touchable
            aria-label={t('sheet.clearLabel', { phaseName })}
            onPress={onClearScore}
            style={[styles.control, styles.clearButton]}
          >
            <AppText variant="caption" color="textSecondary">
              {t('sheet.clear')}
            </AppText>
          </Touchable>
          <AppText aria-hidden variant="heading" color="primary">
            {score}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { marginBottom: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  control: { minHeight: sizes.touchTarget, flexDirection: 'row', alignItems: 'center', gap: 6 },
  clearButton: { minWidth: sizes.touchTarget, justifyContent: 'center' },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
  name: { flexShrink: 1 },
});
