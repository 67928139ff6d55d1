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

interface ScoreSliderProps {
  label: string;
  score: number | null;
  onChangeScore: (score: number) => void;
}

export function ScoreSlider({ label, score, onChangeScore }: ScoreSliderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { playSelection } = useHaptics();
  const position = score ?? 0;

  function handleValueChange(value: number): void {
    // A scroll that starts on the thumb reports its resting position, which must not score a 0.
    if (value === position) return;
    playSelection();
    onChangeScore(value);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? 1 : -1;
    onChangeScore(clamp(position + step, 0, MAX_PHASE_SCORE));
  }

  // The wrapper is the accessible element: the system slider would announce a percentage.
  return (
    <View
      accessible
      role="slider"
      aria-label={label}
      aria-valuetext={score === null ? t('sheet.notScored') : t('sheet.scoreValue', { score })}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={handleAccessibilityAction}
    >
      <Slider
        importantForAccessibility="no-hide-descendants"
        minimumValue={0}
        maximumValue={MAX_PHASE_SCORE}
        step={1}
        tapToSeek
        value={position}
        onValueChange={handleValueChange}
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
