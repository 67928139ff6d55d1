import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { Footnote } from '@/components/ui/Footnote';
import { Group } from '@/components/ui/Group';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { spacing } from '@/constants/theme';
import { useSaveErrorHandler } from '@/hooks/useSaveErrorHandler';
import { useSession } from '@/hooks/useSession';
import { useStores } from '@/hooks/useStores';

function BlockedUserList({ userId }: { userId: string }): ReactElement {
  const { t } = useTranslation();
  const handleSaveError = useSaveErrorHandler();
  const account = useStores().chatPreferences.getAccountStore(userId);
  const blockedUsers = useStore(account, (state) => state.blockedUsers);

  if (blockedUsers.length === 0) {
    return (
      <EmptyState
        icon="block"
        title={t('chat.blockedUsers.emptyTitle')}
        message={t('chat.blockedUsers.emptyMessage')}
      />
    );
  }
  return (
    <>
      <Group>
        {blockedUsers.map(({ id, nickname }) => (
          <View key={id} style={styles.row}>
            <AppText style={styles.nickname}>{nickname}</AppText>
            <Chip
              label={t('chat.blockedUsers.unblock')}
              accessibilityLabel={t('chat.blockedUsers.unblockUser', { nickname })}
              onPress={() => account.unblockUser(id).catch(handleSaveError)}
            />
          </View>
        ))}
      </Group>
      <Footnote>{t('chat.blockedUsers.footnote')}</Footnote>
    </>
  );
}

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();

  return (
    <Screen title={t('chat.blockedUsers.title')}>
      <ScrollBody>
        {session ? (
          <BlockedUserList userId={session.user.id} />
        ) : (
          <SignInPrompt
            icon="block"
            title={t('account.signInFirst')}
            message={t('chat.blockedUsers.signedOutMessage')}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.xs },
  nickname: { flex: 1 },
});
