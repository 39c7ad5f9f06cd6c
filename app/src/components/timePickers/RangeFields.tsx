import { incomeQuery, type DayRange } from '@wellness/core';
import type { ReactNode } from 'react';
import { FieldError } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { PickerField } from '../ui/PickerField';

/** Why these are not two days in order, if they are not. */
export function faultOfRange(range: DayRange): string | undefined {
  if (!range.from || !range.to) return 'Choose both days.';
  return incomeQuery.safeParse(range).error?.issues[0]?.message;
}

export function RangeFields({
  range,
  onChange,
}: {
  range: DayRange;
  onChange: (range: DayRange) => void;
}): ReactNode {
  return (
    <Column gap="xs">
      <Row wrap gap="sm">
        <PickerField
          grow
          mode="date"
          label="First day"
          value={range.from}
          onChange={(from) => onChange({ ...range, from })}
        />
        <PickerField
          grow
          mode="date"
          label="Last day"
          value={range.to}
          onChange={(to) => onChange({ ...range, to })}
        />
      </Row>
      <FieldError error={faultOfRange(range)} />
    </Column>
  );
}
