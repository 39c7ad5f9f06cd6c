import { weekdaysFrom, type HoursRule } from '@wellness/core';
import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectWeekStart } from '../../redux/practice/selectors';
import { formatWeekday } from '../../utils/format/dates';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { Toggle } from '../ui/Toggle';

interface Props {
  weekday: number;
  rules: HoursRule[];
  onChange: (rules: HoursRule[]) => void;
}

export function CopyHoursButton({ weekday, rules, onChange }: Props): ReactNode {
  const [targets, setTargets] = useState<number[]>();
  const name = formatWeekday(weekday);
  const otherDays = weekdaysFrom(useAppSelector(selectWeekStart)).filter((day) => day !== weekday);
  const copyTo = (days: number[]): void => {
    const ranges = rules.filter((rule) => rule.weekday === weekday);
    const kept = rules.filter((rule) => !days.includes(rule.weekday));
    onChange([...kept, ...days.flatMap((day) => ranges.map((range) => ({ ...range, weekday: day })))]);
    setTargets(undefined);
  };
  return (
    <>
      <Button
        label="Copy"
        fullLabel={`Copy ${name} to other days`}
        icon="copy"
        variant="plain"
        onPress={() => setTargets(otherDays.filter((day) => rules.some((rule) => rule.weekday === day)))}
      />
      {targets && (
        <Sheet title={`Copy ${name} to`} open onClose={() => setTargets(undefined)}>
          <Column gap="xxs">
            {otherDays.map((day) => (
              <Toggle
                key={day}
                label={formatWeekday(day)}
                value={targets.includes(day)}
                onChange={() => setTargets(xor(targets, [day]))}
              />
            ))}
          </Column>
          <Button label="Copy hours" disabled={targets.length === 0} onPress={() => copyTo(targets)} />
        </Sheet>
      )}
    </>
  );
}
