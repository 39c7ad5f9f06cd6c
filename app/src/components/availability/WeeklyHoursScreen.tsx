import { availabilityInput, minutesOfTime, WEEKDAYS, type HoursRule } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { formatMinutes, formatWeekday } from '../../utils/format/dates';
import { FormScreen } from '../forms/FormScreen';
import { useRecordForm } from '../forms/useRecordForm';
import { Text } from '../ui/Text';
import { HoursFields } from './HoursFields';

type Week = { rules: HoursRule[] };

const hoursOn = ({ rules }: Week, weekday: number): HoursRule[] =>
  rules.filter((rule) => rule.weekday === weekday);
const differsOn = (weekday: number, a: Week, b: Week): boolean =>
  !isEqual(hoursOn(a, weekday), hoursOn(b, weekday));

function describeHoursOn(week: Week, weekday: number): string {
  const time = (local: string): string => formatMinutes(minutesOfTime(local));
  const ranges = hoursOn(week, weekday).map(
    ({ startLocal, endLocal }) => `${time(startLocal)} – ${time(endLocal)}`,
  );
  return `${formatWeekday(weekday)} is ${ranges.join(' and ') || 'off'}`;
}

export function WeeklyHoursScreen(): ReactNode {
  const api = useApi();
  const form = useRecordForm({
    resource: 'availability',
    subject: 'Your weekly hours',
    record: useAppSelector(({ records, session }) => records.availability[session.practitionerId ?? '']),
    valuesOf: (stored): Week => ({ rules: stored?.rules ?? [] }),
    schema: availabilityInput,
    update: ({ rules, version }, changes) => api('replaceAvailability', { rules, version, ...changes }),
    describe: (latest, before = latest) =>
      WEEKDAYS.filter((day) => differsOn(day, latest, before))
        .map((day) => describeHoursOn(latest, day))
        .join(', '),
    combine: (typed, before, latest) => ({
      rules: WEEKDAYS.flatMap((day) => hoursOn(differsOn(day, typed, before) ? typed : latest, day)),
    }),
  });
  return (
    <FormScreen title="Weekly hours" form={form} submitLabel="Save">
      <Text color="muted">
        Free times are offered within these hours. Appointments already booked stay as they are.
      </Text>
      <HoursFields form={form} />
    </FormScreen>
  );
}
