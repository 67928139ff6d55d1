import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

interface TextAreaProps extends AppTextInputProps {
  error: string | undefined;
}

/** A notes field that grows with its text. */
export function TextArea({ error, ...props }: TextAreaProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <AppTextInput {...props} multiline scrollEnabled={false} style={styles.input} />
      <FieldError message={error} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { gap: spacing.xs },
  input: {
    minHeight: sizes.touchTarget,
    padding: spacing.md,
    // iOS ignores `padding` at the top of a multiline input.
    paddingTop: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.inputBackground,
  },
}));
