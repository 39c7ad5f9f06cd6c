import type { FieldErrors } from '@wellness/core';
import type { ReactNode } from 'react';
import type { Noun } from '../../utils/format/repeats';
import type { DatesValues } from '../../utils/repeatPlan';
import { PickerField } from '../ui/PickerField';
import { Segments } from '../ui/Segments';
import { TextField } from '../ui/TextField';

interface Props {
  noun: Noun;
  values: DatesValues;
  errors: FieldErrors;
  onChange: (changes: Partial<DatesValues>) => void;
}

const ENDS = [
  { value: 'count', label: 'A number of times' },
  { value: 'until', label: 'Until a date' },
] as const;

export function EndFields({ noun, values, errors, onChange }: Props): ReactNode {
  return (
    <>
      <Segments label="Ends" options={ENDS} value={values.end} onChange={(end) => onChange({ end })} />
      {values.end === 'count' ? (
        <TextField
          label={noun === 'class' ? 'Number of classes' : 'Number of visits'}
          inputMode="numeric"
          hint={values.skip.length > 0 ? 'Skipped dates count too.' : undefined}
          value={values.count}
          error={errors.count}
          onChangeText={(count) => onChange({ count })}
        />
      ) : (
        <PickerField
          mode="date"
          label="Last date"
          value={values.until}
          error={errors.until}
          onChange={(until) => onChange({ until })}
        />
      )}
    </>
  );
}
