import type { ReactElement } from 'react';

import type { IconName } from '@/constants/icons';

import { CedarBackdrop } from './CedarBackdrop';
import { Icon } from './Icon';

export function IconThumbnail({ icon }: { icon: IconName }): ReactElement {
  return (
    <CedarBackdrop variant="thumbnail">
      <Icon name={icon} size={30} />
    </CedarBackdrop>
  );
}
