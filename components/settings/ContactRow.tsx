import { openURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { useServices } from '@/hooks/useServices';

export function ContactRow({ address }: { address: string }): ReactElement {
  const { t } = useTranslation();
  const [hasMailApp, setHasMailApp] = useState(true);

  return (
    <MenuRow
      icon="mail"
      label={t('settings.contact')}
      caption={hasMailApp ? address : t('settings.noMailApp', { address })}
      onPress={() => openURL(`mailto:${address}`).catch(() => setHasMailApp(false))}
    />
  );
}

/** A group of that one row. Renders nothing if no support address is configured. */
export function ContactGroup(): ReactElement | null {
  const { supportEmail } = useServices();
  if (!supportEmail) return null;

  return (
    <Group>
      <ContactRow address={supportEmail} />
    </Group>
  );
}
