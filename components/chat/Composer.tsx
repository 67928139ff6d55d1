import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/form/AppTextInput';
import { Icon } from '@/components/ui/Icon';
import { ScreenFooter } from '@/components/ui/screen/ScreenFooter';
import { Touchable } from '@/components/ui/Touchable';
import { radius, sizes, spacing } from '@/constants/theme';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { createThemedStyles } from '@/hooks/useTheme';
import { canSendDraft, countRemainingCharacters } from '@/services/chat/messageText';
import type { ChatComposerStore } from '@/stores/chat/chatComposerStore';

const COUNTER_THRESHOLD = 50;
// Far above a message's limit, so that a long paste can be shortened. It bounds the stored draft.
const MAX_DRAFT_LENGTH = 20_000;
const MAX_INPUT_HEIGHT = 124;

interface ComposerProps {
  composer: ChatComposerStore;
  onSend: () => void;
}

export function Composer({ composer, onSend }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const handleSaveError = useSaveErrorHandler();
  const draft = useStore(composer, (state) => state.draft);
  const remainingCount = countRemainingCharacters(draft);
  const isTooLong = remainingCount < 0;
  // When `value` is cleared, iOS measures the previous text, so the input would stay tall.
  const singleLineHeight = sizes.touchTarget * Math.max(1, useWindowDimensions().fontScale);
  const maxHeight = draft === '' ? singleLineHeight : MAX_INPUT_HEIGHT;

  return (
    <ScreenFooter>
      {remainingCount <= COUNTER_THRESHOLD && (
        <AppText variant="caption" color={isTooLong ? 'danger' : 'textSecondary'} align="right">
          {t(isTooLong ? 'chat.composer.tooLong' : 'chat.composer.remaining', {
            count: Math.abs(remainingCount),
          })}
        </AppText>
      )}
      <View style={styles.row}>
        <AppTextInput
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.label')}
          multiline
          maxLength={MAX_DRAFT_LENGTH}
          value={draft}
          onChangeText={(text) => composer.setDraft(text).catch(handleSaveError)}
          style={[styles.input, { maxHeight }]}
        />
        <Touchable
          aria-label={t('chat.composer.send')}
          disabled={!canSendDraft(draft)}
          onPress={() => onSend()}
          style={styles.sendButton}
        >
          <Icon name="arrowUp" color="onPrimary" />
        </Touchable>
      </View>
    </ScreenFooter>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.inputBackground,
  },
  sendButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
