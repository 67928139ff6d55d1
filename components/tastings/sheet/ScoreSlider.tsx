import Slider from '@react-native-community/slider';
import { clamp } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { sizes } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { useTheme } from '@/hooks/useTheme';
import { MAX_PHASE_SCORE } from '@/services/tastings/phases';

const THUMB_SIZE = 24;

// A slider reports no change at its resting position, so "not scored" has a step before score 0.
const UNSCORED_POSITION = 0;
const MAX_POSITION = MAX_PHASE_SCORE + 1;

interface ScoreSliderProps {
  label: string;
  score: number | null;
  onChangeScore: (score: number | null) => void;
}

export function ScoreSlider({ label, score, onChangeScore }: ScoreSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const position = score === null ? UNSCORED_POSITION : score + 1;

  function changePosition(newPosition: number): void {
    if (newPosition === position) return;
    playSelection();
    onChangeScore(newPosition === UNSCORED_POSITION ? null : newPosition - 1);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    changePosition(clamp(position + step, UNSCORED_POSITION, MAX_POSITION));
  }

  // The wrapper is the accessible element: the system slider would announce a percentage.
  return (
    <View
      accessible
      // On iOS, role="slider" sets no trait, so VoiceOver's swipes would not adjust the value.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={score === null ? t('sheet.notScored') : t('sheet.scoreValue', { score })}
      accessibilityActions={[
        { name: 'increment', label: t('sheet.raiseScore') },
        { name: 'decrement', label: t('sheet.lowerScore') },
      ]}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <Slider
        importantForAccessibility="no-hide-descendants"
        minimumValue={UNSCORED_POSITION}
        maximumValue={MAX_POSITION}
        step={1}
        tapToSeek
        value={position}
        onValueChange={changePosition}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.separator}
        thumbTintColor={score === null ? colors.textSecondary : colors.primary}
        thumbSize={THUMB_SIZE}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
});
