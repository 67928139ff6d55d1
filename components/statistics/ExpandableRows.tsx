import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/useFormatter';

const COLLAPSED_ROW_COUNT = 5;

export function ExpandableRows({ children: rows }: { children: ReactElement[] }): ReactElement {
  const { t, formatNumber } = useFormatter();
  const [isExpanded, setIsExpanded] = useState(false);
  // The button is as high as a row, so hiding a single row would save nothing.
  if (rows.length <= COLLAPSED_ROW_COUNT + 1) return <>{rows}</>;

  return (
    <>
      {isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT)}
      <Button
        variant="plain"
        label={
          isExpanded
            ? t('statistics.showFewer')
            : t('statistics.showAll', { rowCount: formatNumber(rows.length) })
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </>
  );
}
