import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';

interface PageIntroProps {
  overline: string;
  children: ReactNode;
}

/** The opening text of a page, under a line of small capitals. */
export function PageIntro({ overline, children }: PageIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <AppText variant="label" color="accentText">
        {overline}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
