import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import type { OverlayProps } from '@/components/ui/overlay/Overlay';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps extends OverlayProps {
  photoName: string;
}

export function PhotoViewer({ photoName, isVisible, onClose }: PhotoViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const top = useSafeAreaInsets().top + spacing.sm;

  return (
    <Modal
      visible={isVisible}
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View accessibilityViewIsModal onAccessibilityEscape={onClose} style={styles.viewer}>
        <ZoomablePhoto photoName={photoName} />
        <View style={[styles.closeButton, { top }]}>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  viewer: { flex: 1, backgroundColor: colors.photoBackground },
  closeButton: {
    position: 'absolute',
    left: spacing.md,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
}));
