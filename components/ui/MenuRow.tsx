import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, sizes, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { RowAccessory, type AccessoryKind } from './RowAccessory';
import { Touchable } from './Touchable';

interface MenuRowProps {
  label: string;
  icon?: IconName;
  caption?: string;
  value?: string;
  /** Shown only on a pressable row. */
  accessory?: AccessoryKind | null;
  isDestructive?: boolean;
  onPress?: () => void;
}

export function MenuRow({
  label,
  icon,
  caption,
  value,
  accessory = 'chevron',
  isDestructive,
  onPress,
}: MenuRowProps): ReactElement {
  const styles = useStyles();

  const content = (
    <>
      {icon && (
        <View style={styles.iconTile}>
          <Icon name={icon} size={18} color={isDestructive ? 'danger' : 'primary'} />
        </View>
      )}
      <View style={styles.texts}>
        <View style={styles.labels}>
          <AppText color={isDestructive ? 'danger' : 'text'}>{label}</AppText>
          {caption !== undefined && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText color="textSecondary" style={styles.labels}>
            {value}
          </AppText>
        )}
      </View>
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      {accessory && <RowAccessory kind={accessory} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  iconTile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.inputBackground,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  labels: { flexShrink: 1 },
}));
