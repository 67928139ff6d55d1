import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, sizes, spacing } from '@/constants/theme';
import { useHaptics } from '@/hooks/useHaptics';
import { createThemedStyles } from '@/hooks/useTheme';

import { AppText } from './AppText';
import type { SelectionProps } from './overlay/OptionSheet';
import { TabList } from './TabList';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

/** Switches between the parts of one screen. The tabs wrap at large text sizes. */
export function SegmentedTabs<Value extends string>({
  options,
  value,
  onSelect,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  const { playSelection } = useHaptics();

  function selectTab(tab: Value): void {
    playSelection();
    onSelect(tab);
  }

  return (
    <TabList style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.tab, isSelected && styles.selectedTab]}>
              <AppText
                variant="captionStrong"
                color={isSelected ? 'onPrimary' : 'text'}
                align="center"
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.input,
    backgroundColor: colors.inputBackground,
  },
  touchTarget: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    padding: TRACK_PADDING,
  },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.input - TRACK_PADDING,
  },
  selectedTab: { backgroundColor: colors.primary },
}));
