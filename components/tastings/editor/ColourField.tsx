import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FormRow } from '@/components/ui/form/FormRow';
import { Touchable } from '@/components/ui/Touchable';
import { wrapperColors } from '@/constants/colors';
import { radius, spacing } from '@/constants/theme';
import { createThemedStyles } from '@/hooks/useTheme';
import { COLOURS } from '@/services/catalogue/vocabulary';

import type { EntryFormControl } from './useEntryForm';

/** Pressing the selected swatch clears the colour. */
export function ColourField({ control }: { control: EntryFormControl }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { value, onChange } = useController({ control, name: 'colour' }).field;

  return (
    <>
      <FormRow label={t('cigar.colour')}>
        <AppText color={value ? 'text' : 'textSecondary'}>
          {value ? t(`cigar.colours.${value}`) : t('common.notSet')}
        </AppText>
      </FormRow>
      <View role="radiogroup" style={styles.swatches}>
        {COLOURS.map((colour) => (
          <Touchable
            key={colour}
            role="radio"
            aria-label={t(`cigar.colours.${colour}`)}
            aria-checked={colour === value}
            onPress={() => onChange(colour === value ? null : colour)}
            style={[styles.ring, colour === value && styles.selectedRing]}
          >
            <View style={[styles.swatch, { backgroundColor: wrapperColors[colour] }]} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  swatches: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.xs,
    marginHorizontal: -spacing.xs,
    marginBottom: spacing.md,
  },
  ring: {
    flex: 1,
    maxWidth: 52,
    aspectRatio: 1,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selectedRing: { borderColor: colors.accent },
  swatch: {
    flex: 1,
    borderRadius: radius.pill,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.textSecondary,
  },
}));
