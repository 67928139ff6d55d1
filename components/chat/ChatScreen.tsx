import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SignInPrompt } from '@/components/account/SignInPrompt';
import { Screen } from '@/components/ui/screen/Screen';
import { ScrollBody } from '@/components/ui/screen/ScrollBody';
import { useSession } from '@/hooks/useSession';

import { ChatRoomScreen } from './ChatRoomScreen';

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  if (session) return <ChatRoomScreen session={session} />;

  return (
    <Screen title={t('chat.title')}>
      <ScrollBody>
        <SignInPrompt
          icon="chat"
          title={t('chat.signedOut.title')}
          message={t('chat.signedOut.message')}
        />
      </ScrollBody>
    </Screen>
  );
}
