import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Group } from '@/components/ui/Group';
import { Tag } from '@/components/ui/Tag';
import { spacing } from '@/constants/theme';
import { listFlavourNames } from '@/services/tastings/flavours';
import { listPhaseNotes, type PhaseNote } from '@/services/tastings/phases';

function PhaseNoteRow({ note }: { note: PhaseNote }): ReactElement {
  const { t } = useTranslation();
  const flavourNames = listFlavourNames(note.flavours, t);
  const text = note.notes.trim();

  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="cardTitle" style={styles.name}>
          {t(`phases.${note.phase}.name`)}
        </AppText>
        {note.score !== null && (
          <AppText
            variant="cardTitle"
            color="primary"
            aria-label={t('sheet.scoreValue', { score: note.score })}
          >
            {note.score}
          </AppText>
        )}
      </View>
      {flavourNames.length > 0 && (
        <View style={styles.flavours}>
          {flavourNames.map((name) => (
            <Tag key={name} label={name} />
          ))}
        </View>
      )}
      {text !== '' && <AppText selectable>{text}</AppText>}
    </View>
  );
}

/** The phases that have notes or flavours. The chart already shows the bare scores. */
export function PhaseNotesGroup({ phases }: { phases: PhaseNote[] }): ReactElement | null {
  const { t } = useTranslation();
  const notes = listPhaseNotes(phases).filter(
    (note) => note.notes.trim() !== '' || note.flavours.length > 0,
  );
  if (notes.length === 0) return null;

  return (
    <Group label={t('detail.notesGroup')}>
      {notes.map((note) => (
        <PhaseNoteRow key={note.phase} note={note} />
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingVertical: spacing.card },
  heading: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1 },
  flavours: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
