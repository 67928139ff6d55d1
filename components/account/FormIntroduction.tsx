import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { TitleText } from '@/components/ui/TitleText';
import { spacing } from '@/constants/theme';

interface FormIntroductionProps {
  title: string;
  message: string;
}

export function FormIntroduction({ title, message }: FormIntroductionProps): ReactElement {
  return (
    <View style={styles.container}>
      <TitleText variant="pageTitle" role="heading">
        {title}
      </TitleText>
      <AppText color="textSecondary">{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
});
