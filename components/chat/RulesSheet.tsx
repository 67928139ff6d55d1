import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ContactGroup } from '@/components/settings/ContactRow';
import { Button } from '@/components/ui/Button';
import { Footnote } from '@/components/ui/Footnote';
import { Group } from '@/components/ui/Group';
import { MenuRow } from '@/components/ui/MenuRow';
import { BottomSheet } from '@/components/ui/overlay/BottomSheet';
import { useCloseAndRun, type OverlayProps } from '@/components/ui/overlay/Overlay';
import { spacing } from '@/constants/theme';

const RULES = [
  { name: 'adults', icon: 'account' },
  { name: 'selling', icon: 'euro' },
  { name: 'abuse', icon: 'chat' },
] as const;

interface RulesSheetProps extends OverlayProps {
  /** Without it, the rules are only displayed. */
  onAccept: (() => void) | undefined;
}

export function RulesSheet({ onAccept, ...overlayProps }: RulesSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeAndRun, onDismiss } = useCloseAndRun(overlayProps.onClose);

  return (
    <BottomSheet {...overlayProps} title={t('chat.rules.title')} onDismiss={onDismiss}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <Group>
          {RULES.map(({ name, icon }) => (
            <MenuRow
              key={name}
              icon={icon}
              label={t(`chat.rules.${name}.title`)}
              caption={t(`chat.rules.${name}.caption`)}
            />
          ))}
        </Group>
        <Footnote>{t('chat.rules.enforcement')}</Footnote>
        <ContactGroup />
      </ScrollView>
      {onAccept && <Button label={t('chat.rules.accept')} onPress={() => closeAndRun(onAccept)} />}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingBottom: spacing.sm },
});
