import type { ReactNode } from 'react';
import { describeRule } from '../../utils/format/repeats';
import { FIRST_REPEAT, type Plan, type RepeatValues } from '../../utils/repeatPlan';
import { Column } from '../ui/Layout';
import { Segments } from '../ui/Segments';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';
import { DateList, type PlanProps } from './DateList';
import { EndFields } from './EndFields';
import { WeekdayChooser } from './WeekdayChooser';

interface Props extends Omit<PlanProps, 'plan'> {
  /** Missing until there is a start. */
  plan: Plan | undefined;
  values: RepeatValues | null;
  /** One date and a series are different records, so switching while a save may have gone through could make both. */
  unanswered: boolean;
  onChange: (values: RepeatValues | null) => void;
}

const UNITS = [
  { value: 'week', label: 'Weekly' },
  { value: 'month', label: 'Monthly' },
] as const;

export function RepeatFields({ plan, values, unanswered, onChange, ...list }: Props): ReactNode {
  const change = (changes: Partial<RepeatValues>): void => onChange(values && { ...values, ...changes });
  const hint = plan ? plan.rule && describeRule(plan.rule) : values && 'Choose the first time above.';
  return (
    <Column>
      <Toggle
        label="Repeat"
        hint={
          unanswered ? 'This stays as it is, since the last save may have gone through.' : (hint ?? undefined)
        }
        disabled={unanswered}
        value={!!values}
        onChange={(on) => onChange(on ? FIRST_REPEAT : null)}
      />
      {values && plan && (
        <>
          <Segments
            label="Repeats"
            options={UNITS}
            value={values.unit}
            onChange={(unit) => change({ unit, every: '1' })}
          />
          <TextField
            label={`Every how many ${values.unit}s`}
            inputMode="numeric"
            value={values.every}
            error={plan.errors.every}
            onChangeText={(every) => change({ every })}
          />
          {values.unit === 'week' && (
            <WeekdayChooser
              weekdays={values.weekdays ?? plan.rule?.weekdays ?? []}
              error={plan.errors.weekdays}
              onChange={(weekdays) => change({ weekdays })}
            />
          )}
          <EndFields noun={list.noun} values={values} errors={plan.errors} onChange={change} />
          <DateList {...list} plan={plan} values={values} onChange={change} />
        </>
      )}
    </Column>
  );
}
