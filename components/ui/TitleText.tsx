import type { ComponentProps, ReactElement } from 'react';

import { useIsTextLarge } from '@/hooks/useIsTextLarge';

import { AppText } from './AppText';

interface TitleTextProps extends ComponentProps<typeof AppText> {
  variant: 'pageTitle' | 'heading';
}

/** Uses `cardTitle` at large text sizes, where one word in `variant` can be wider than the line. */
export function TitleText({ variant, ...props }: TitleTextProps): ReactElement {
  return <AppText {...props} variant={useIsTextLarge() ? 'cardTitle' : variant} />;
}
