import { availabilityInput, WEEKDAYS, type HoursRule } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectDateHours } from '../../redux/practice/selectors';
import { formatCount } from '../../utils/format/amounts';
import { formatWeekday } from '../../utils/format/dates';
import { formatRanges } from '../../utils/format/hours';
import { FormScreen } from '../editing/FormScreen';
import { useRecordForm } from '../editing/useRecordForm';
import { useLinkTo } from '../frame/useLinkTo';
import { HoursFields } from '../timePickers/HoursFields';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

type Week = { rules: HoursRule[] };

const hoursOn = ({ rules }: Week, weekday: number): HoursRule[] =>
  rules.filter((rule) => rule.weekday === weekday);
const differsOn = (weekday: number, a: Week, b: Week): boolean =>
  !isEqual(hoursOn(a, weekday), hoursOn(b, weekday));

function describeHoursOn(week: Week, weekday: number): string {
  return `${formatWeekday(weekday)} is ${formatRanges(hoursOn(week, weekday)) || 'off'}`;
}

export function WeeklyHoursScreen(): ReactNode {
  const linkTo = useLinkTo();
  const { today } = usePracticeClock();
  const ownDates = useAppSelector(selectDateHours).filter(({ date }) => date >= today).length;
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
      <RowGroup>
        <ListRow
          title="Hours for one date"
          detail={ownDates > 0 ? `${formatCount(ownDates, 'date')} coming` : 'Such as an open Saturday'}
          {...linkTo('DateHours')}
        />
      </RowGroup>
    </FormScreen>
  );
}
