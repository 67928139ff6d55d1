import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/ui/MenuRow';
import { useServices } from '@/hooks/useServices';

/** Shows the address too, to be typed on a computer. */
export function PortalRow(): ReactElement {
  const { t } = useTranslation();
  const { api, crashReporter } = useServices();

  return (
    <MenuRow
      icon="globe"
      label={t('cloud.portal')}
      caption={api.portalUrl}
      onPress={() => openURL(api.portalUrl).catch(crashReporter.reportError)}
    />
  );
}
