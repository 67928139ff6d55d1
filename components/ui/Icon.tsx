import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { SymbolView } from 'expo-symbols';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { icons, type IconName } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';

// An SF Symbol fills its frame, whereas a Material glyph has padding built in.
const SYMBOL_SCALE = 0.85;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {Platform.OS === 'ios' ? (
        <SymbolView name={icons[name].ios} size={size * SYMBOL_SCALE} tintColor={colors[color]} />
      ) : (
        <MaterialCommunityIcons name={icons[name].android} size={size} color={colors[color]} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
});
