import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

import { goBack } from './goBack';

export function BackButton({ icon }: { icon: 'back' | 'close' }): ReactElement {
  const { t } = useTranslation();
  return <IconButton icon={icon} label={t(`common.${icon}`)} onPress={goBack} />;
}
