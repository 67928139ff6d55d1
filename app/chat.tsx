import type { ReactElement } from 'react';

import { ChatScreen } from '@/components/chat/ChatScreen';
import { PremiumGuard } from '@/components/premium/PremiumGuard';

export default function ChatRoute(): ReactElement {
  return (
    <PremiumGuard reason="chat">
      <ChatScreen />
    </PremiumGuard>
  );
}
