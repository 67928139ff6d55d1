import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useStackOptions } from '@/hooks/useStackOptions';

// Each tab gets its own copy of this stack, and the routes beside this file open in any of them.
export const unstable_settings = {
  journal: { anchor: 'index' },
  guide: { anchor: 'guide' },
  catalogue: { anchor: 'cigar-list' },
  other: { anchor: 'other' },
};

export default function TabStackLayout(): ReactElement {
  const stackOptions = useStackOptions('default');
  return <Stack screenOptions={stackOptions} />;
}
