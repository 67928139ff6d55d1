import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/hooks/useTheme';

export function CameraIcon({ isImporting }: { isImporting: boolean }): ReactElement {
  const { colors } = useTheme();
  return isImporting ? <ActivityIndicator color={colors.primary} /> : <Icon name="camera" />;
}
