import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

/** The parent of controls with `role="tab"`. */
export function TabList(props: Pick<ViewProps, 'style' | 'children'>): ReactElement {
  // iOS has no trait for "tab" or "tablist". VoiceOver recognizes tabs as the native children of a
  // "tabbar", so this view must not be flattened.
  return (
    <View
      {...props}
      accessibilityRole={Platform.OS === 'ios' ? 'tabbar' : 'tablist'}
      collapsable={false}
    />
  );
}
