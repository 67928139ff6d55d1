import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';
import { acceptsFlavours } from '@/services/tastings/flavours';
import { getPhaseNote, type Phase } from '@/services/tastings/phases';
import { createPhaseEdit } from '@/services/tastings/sheetEdits';
import type { SheetStore } from '@/stores/sheetStore';

import { FlavourChips } from './FlavourChips';
import { PhaseHeading } from './PhaseHeading';
import { ScoreSlider } from './ScoreSlider';
import { SheetTextArea } from './SheetTextArea';

interface PhaseSectionProps {
  sheet: SheetStore;
  phase: Phase;
}

export function PhaseSection({ sheet, phase }: PhaseSectionProps): ReactElement {
  const { t } = useTranslation();
  const score = useStore(sheet, ({ tasting }) => getPhaseNote(tasting.phases, phase).score);
  const phaseName = t(`phases.${phase}.name`);

  function setScore(newScore: number | null): void {
    sheet.applyEdit(createPhaseEdit(phase, { score: newScore }));
  }

  return (
    <Card style={styles.section}>
      <PhaseHeading phase={phase} score={score} onClearScore={() => setScore(null)} />
      <AppText variant="caption" color="textSecondary" style={styles.prompt}>
        {t(`phases.${phase}.prompt`)}
      </AppText>
      <ScoreSlider
        label={t('sheet.scoreLabel', { phaseName })}
        score={score}
        onChangeScore={setScore}
      />
      {acceptsFlavours(phase) && <FlavourChips sheet={sheet} phase={phase} />}
      <SheetTextArea
        sheet={sheet}
        field={phase}
        label={t('sheet.notesLabel', { phaseName })}
        placeholder={t('sheet.notesPlaceholder')}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  section: { gap: 0, paddingTop: spacing.xs },
  prompt: { marginTop: -spacing.sm, pointerEvents: 'none' },
});
