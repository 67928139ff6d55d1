import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/components/account/SignInScreen';
import { signInModeSchema } from '@/services/account/accountForms';

export default function SignInRoute(): ReactElement {
  const { mode } = useLocalSearchParams();
  return <SignInScreen initialMode={signInModeSchema.catch('signIn').parse(mode)} />;
}
