import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from './Icon';

export type AccessoryKind = 'chevron' | 'lock';

/** The mark at the trailing edge of a row that opens a screen or the Paywall. */
export function RowAccessory({ kind }: { kind: AccessoryKind }): ReactElement {
  const { t } = useTranslation();
  if (kind === 'chevron') return <Icon name="chevronRight" size={18} color="textSecondary" />;

  return (
    <View role="img" aria-label={t('common.locked')}>
      <Icon name="lock" size={19} color="accentText" />
    </View>
  );
}
