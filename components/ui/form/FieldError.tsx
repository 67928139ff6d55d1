import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import { spacing } from '@/constants/theme';

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <AppText role="alert" variant="caption" color="danger" style={styles.error}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({
  error: { marginBottom: spacing.sm },
});
