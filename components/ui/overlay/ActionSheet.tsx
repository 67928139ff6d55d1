import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { Action } from '@/components/ui/Button';
import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import type { IconName } from '@/constants/icons';

import { BottomSheet } from './BottomSheet';
import { useCloseAndRun, type OverlayProps } from './Overlay';

export interface SheetAction extends Action {
  icon: IconName;
  caption?: string;
  isDestructive?: boolean;
}

interface ActionSheetProps extends OverlayProps {
  title: string;
  /** Each runs after the sheet has closed. */
  actions: SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const { closeAndRun, onDismiss } = useCloseAndRun(sheetProps.onClose);

  return (
    <BottomSheet {...sheetProps} onDismiss={onDismiss}>
      <ScrollView bounces={false}>
        <Group>
          {actions.map((action) => (
            <MenuRow
              key={action.label}
              {...action}
              accessory={null}
              onPress={() => closeAndRun(action.onPress)}
            />
          ))}
        </Group>
      </ScrollView>
    </BottomSheet>
  );
}
