import { measureKey } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectMeasureChoices } from '../../redux/notes/choices';
import type { TypedMeasure } from '../../types/notes';
import { formatMeasureKind } from '../../utils/format/measures';
import { blankMeasure } from '../../utils/notes/typedNote';
import { Choices } from './Choices';

interface Props {
  clientId: string;
  /** Already in the note. */
  taken: TypedMeasure[];
  onChoose: (measure: TypedMeasure) => void;
}

export function MeasureChoices({ clientId, taken, onChoose }: Props): ReactNode {
  const takenKeys = new Set(taken.map(measureKey));
  const choices = useAppSelector((state) => selectMeasureChoices(state, clientId))
    .filter((kind) => !takenKeys.has(measureKey(kind)))
    .map((kind) => ({ label: formatMeasureKind(kind), choose: () => onChoose(blankMeasure(kind)) }));
  const other = { ...blankMeasure({ name: '' }), isNew: true };
  return (
    <Choices
      label="Measures"
      choices={[...choices, { label: 'Another measure', choose: () => onChoose(other) }]}
    />
  );
}
