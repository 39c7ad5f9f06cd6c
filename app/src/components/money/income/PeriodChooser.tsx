import type { ReactNode } from 'react';
import { formatDayRange } from '../../../utils/format/ranges';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { IconButton } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Segments } from '../../ui/Segments';
import { Text } from '../../ui/Text';

import { PERIOD_KINDS, type Period } from './usePeriod';

export function PeriodChooser({ kind, range, setKind, step }: Period): ReactNode {
  const { today } = usePracticeClock();
  return (
    <Column gap="xs">
      <Segments label="Period" options={PERIOD_KINDS} value={kind} onChange={setKind} />
      {kind !== 'range' && (
        <Row gap="xs">
          <IconButton label={`Previous ${kind}`} icon="chevron-left" onPress={() => step(-1)} />
          <Column grow>
            <Text variant="strong" centered aria-live="polite" maxFontSizeMultiplier={1.5}>
              {formatDayRange(range)}
            </Text>
          </Column>
          <IconButton
            label={`Next ${kind}`}
            icon="chevron-right"
            disabled={range.to >= today}
            onPress={() => step(1)}
          />
        </Row>
      )}
    </Column>
  );
}
