import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TabBar, type Tab } from '@/components/ui/navigation/TabBar';
import { HasTabBarContext } from '@/hooks/useBottomInset';

export const unstable_settings = { anchor: '(journal)' };

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const tabs: Tab[] = [
    { routeName: '(guide)', label: t('app.tabs.guide'), icon: 'book' },
    { routeName: '(journal)', label: t('app.tabs.journal'), icon: 'journal' },
    { routeName: '(catalogue)', label: t('app.tabs.catalogue'), icon: 'globe' },
    { routeName: '(other)', label: t('app.tabs.other'), icon: 'more' },
  ];

  return (
    <HasTabBarContext value>
      <Tabs
        backBehavior="initialRoute"
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} tabs={tabs} />}
      />
    </HasTabBarContext>
  );
}
