import { commonIntervals, minutesOfTime, type HoursRule, type Interval } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectWeeklyHours } from '../../redux/practice/selectors';
import { formatWeekday } from '../../utils/format/dates';
import type { Form } from '../editing/useForm';
import { HoursFields } from '../timePickers/HoursFields';
import { FieldError } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';

/** What makes a service a class, or gives it its own hours. A field is null while its switch is off. */
interface Kind {
  capacity: string | null;
  hours: HoursRule[] | null;
}

interface Props {
  form: Pick<Form<Kind>, 'values' | 'set' | 'errorOf' | 'text'>;
  wasClass: boolean;
}

const minutesOf = ({ startLocal, endLocal }: HoursRule): Interval => ({
  start: minutesOfTime(startLocal),
  end: minutesOfTime(endLocal),
});

/** The weekdays on which a service's hours miss the weekly hours altogether. */
function daysNeverOffered(own: HoursRule[], weekly: HoursRule[]): number[] {
  const isOffered = (rule: HoursRule): boolean =>
    weekly.some(
      (open) =>
        open.weekday === rule.weekday && commonIntervals([minutesOf(open)], [minutesOf(rule)]).length > 0,
    );
  const days = [...new Set(own.map(({ weekday }) => weekday))].sort();
  return days.filter((day) => !own.some((rule) => rule.weekday === day && isOffered(rule)));
}

/** Makes a service a class, or gives a one-to-one service hours of its own. */
export function ServiceKindFields({ form, wasClass }: Props): ReactNode {
  const weekly = useAppSelector(selectWeeklyHours);
  const { capacity, hours } = form.values;
  const [whenLastOn, setWhenLastOn] = useState<Partial<Kind>>({});
  const switchOff = (field: keyof Kind): void => {
    setWhenLastOn({ ...whenLastOn, [field]: form.values[field] });
    form.set({ [field]: null });
  };
  const unoffered = hours ? daysNeverOffered(hours, weekly) : [];
  return (
    <>
      <Toggle
        label="Group class"
        hint="Several clients at once, at times that you schedule."
        value={capacity !== null}
        onChange={(on) => (on ? form.set({ capacity: whenLastOn.capacity ?? '' }) : switchOff('capacity'))}
      />
      {capacity !== null ? (
        <TextField
          label="Capacity"
          required
          inputMode="numeric"
          hint={
            wasClass
              ? 'Coming classes change too, unless you gave them another number.'
              : 'How many clients fit in a class.'
          }
          {...form.text('capacity')}
        />
      ) : (
        <>
          <Toggle
            label="Hours of its own"
            hint="Offer it in only part of your working hours."
            value={!!hours}
            onChange={(on) => (on ? form.set({ hours: whenLastOn.hours ?? weekly }) : switchOff('hours'))}
          />
          {hours && (
            <>
              <FieldError error={form.errorOf('hours')} />
              <HoursFields
                form={{
                  values: { rules: hours },
                  set: ({ rules }) => form.set({ hours: rules }),
                  errorOf: (field) => form.errorOf(field.replace('rules', 'hours')),
                }}
              />
              <Notice
                tone="warning"
                message={
                  unoffered.length > 0 &&
                  `Outside your weekly hours, so offered only on dates that you open: ${unoffered.map(formatWeekday).join(', ')}.`
                }
              />
            </>
          )}
        </>
      )}
    </>
  );
}
