import type { ReactElement } from 'react';

import { CedarBackdrop } from '@/components/ui/CedarBackdrop';
import { Icon } from '@/components/ui/Icon';
import type { IconName } from '@/constants/icons';

export function IconThumbnail({ icon }: { icon: IconName }): ReactElement {
  return (
    <CedarBackdrop variant="thumbnail">
      <Icon name={icon} size={30} />
    </CedarBackdrop>
  );
}
