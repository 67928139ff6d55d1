import { LinearGradient } from 'expo-linear-gradient';
import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { TabList } from '@/components/ui/TabList';
import { Touchable } from '@/components/ui/Touchable';
import type { IconName } from '@/constants/icons';
import { FIXED_SIZE_FONT_SCALE, radius, shadows, sizes, spacing } from '@/constants/theme';
import { useSafeBottom } from '@/hooks/useBottomInset';
import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles, useTheme } from '@/hooks/useTheme';

export interface Tab {
  routeName: string;
  label: string;
  icon: IconName;
}

interface TabBarProps extends BottomTabBarProps {
  tabs: Tab[];
}

export function TabBar({ tabs, state, navigation }: TabBarProps): ReactElement | null {
  const { colors } = useTheme();
  const styles = useStyles();
  const { playSelection } = useHaptics();
  const bottom = useSafeBottom();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const activeRouteName = state.routes[state.index]?.name;

  function selectTab({ routeName }: Tab): void {
    playSelection();
    // The active tab's stack listens for this event and returns to its first screen.
    const target = state.routes.find((route) => route.name === routeName)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (routeName !== activeRouteName) navigation.navigate(routeName);
  }

  if (isKeyboardVisible) return null;
  return (
    <>
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        locations={[0, 0.6]}
        style={[styles.fade, { height: bottom + sizes.tabBar + spacing.md }]}
      />
      <TabList style={[styles.bar, { bottom }]}>
        {tabs.map((tab) => {
          const isActive = tab.routeName === activeRouteName;
          const color = isActive ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={tab.routeName}
              role="tab"
              aria-label={tab.label}
              aria-selected={isActive}
              onPress={() => selectTab(tab)}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon name={tab.icon} color={color} />
              <AppText
                variant="smallLabel"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={FIXED_SIZE_FONT_SCALE}
              >
                {tab.label}
              </AppText>
            </Touchable>
          );
        })}
      </TabList>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
  bar: {
    position: 'absolute',
    left: sizes.tabBarMargin,
    right: sizes.tabBarMargin,
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: radius.pill,
  },
  activeTab: { backgroundColor: colors.inputBackground },
}));
