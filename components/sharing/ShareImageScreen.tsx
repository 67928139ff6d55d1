import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/screen/Screen';
import { ScreenFooter } from '@/components/ui/screen/ScreenFooter';
import { shadows, spacing } from '@/constants/theme';
import { useServices } from '@/hooks/useServices';
import { createTastingFileName } from '@/services/sharing/fileNames';
import { createShareMessage } from '@/services/sharing/shareText';
import type { Tasting } from '@/services/tastings/tasting';

import { PREVIEW_PADDING, PreviewBody } from './PreviewBody';
import { CARD_SIZE, ShareCard } from './ShareCard';
import { useShareAction } from './useShareAction';

export function ShareImageScreen({ tasting }: { tasting: Tasting }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const cardRef = useRef<View>(null);
  const { isSharing, startShare } = useShareAction(t('sharing.image.failed'));
  const availableWidth = useWindowDimensions().width - 2 * PREVIEW_PADDING;
  const scale = Math.min(1, availableWidth / CARD_SIZE.width);

  async function shareCard(): Promise<void> {
    const uri = await sharing.captureView(cardRef, createTastingFileName(tasting, 'jpg'));
    await sharing.shareImage(uri, createShareMessage(tasting));
  }

  return (
    <Screen title={t('sharing.share')}>
      <PreviewBody>
        <View style={[styles.frame, { height: CARD_SIZE.height * scale }]}>
          {/* The parent is scaled, so that the card itself is captured at full size. */}
          <View style={[styles.shadow, { transform: [{ scale }] }]}>
            <ShareCard ref={cardRef} tasting={tasting} />
          </View>
        </View>
        <AppText variant="caption" color="textSecondary" align="center">
          {t('sharing.image.caption')}
        </AppText>
      </PreviewBody>
      <ScreenFooter>
        <Button
          icon="share"
          label={t('sharing.image.share')}
          isBusy={isSharing}
          onPress={() => startShare(shareCard)}
        />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.sm },
  shadow: { boxShadow: shadows.floating },
});
