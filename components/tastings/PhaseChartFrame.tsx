import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { spacing, typography } from '@/constants/theme';
import { CHART_HEIGHT, CHART_WIDTH } from '@/services/tastings/phaseChart';
import { PHASES } from '@/services/tastings/phases';

interface PhaseChartFrameProps {
  /** What a screen reader says in place of the chart. */
  description: string;
  /** SVG elements in the coordinates of `listChartPoints`. */
  children: ReactNode;
}

export function PhaseChartFrame({ description, children }: PhaseChartFrameProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={description}>
      <View style={styles.plot}>
        <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}>
          {children}
        </Svg>
      </View>
      <View style={styles.axis}>
        {PHASES.map((phase) => (
          <AppText
            key={phase}
            variant="caption"
            color="textSecondary"
            align="center"
            allowFontScaling={false}
            style={styles.axisLabel}
          >
            {t(`phases.${phase}.shortName`)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { aspectRatio: CHART_WIDTH / CHART_HEIGHT },
  axis: { flexDirection: 'row', marginTop: spacing.xs },
  axisLabel: { flex: 1, fontSize: typography.smallLabel.fontSize },
});
