import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { typography } from '@/constants/theme';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

export interface AppTextInputProps extends TextInputProps {
  'aria-label': string;
  ref?: Ref<TextInput>;
}

export function AppTextInput({ style, ...props }: AppTextInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();

  return (
    <TextInput
      {...props}
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  input: { minWidth: 0, padding: 0, fontSize: typography.body.fontSize, color: colors.text },
}));
