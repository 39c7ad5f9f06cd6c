import { useNavigation } from '@react-navigation/native';
import { intersects, intervalOf, localDate, timeOffInput, type TimeOff } from '@wellness/core';
import { useRef, useState, type ReactNode } from 'react';
import { selectOpenAppointments } from '../../redux/appointments/selectors';
import { inOrderOfStart, selectClassEntries } from '../../redux/classes/selectors';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectCancellable } from '../../redux/sickDay/selectors';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/format/amounts';
import { countEntries, isClassEntry } from '../../utils/schedule/classEntries';
import {
  daysOfTimeOff,
  describeTimeOff,
  newTimeOffDays,
  spanOfTimeOff,
} from '../../utils/schedule/timeOffDays';
import { countDays, lastDayFor } from '../../utils/schedule/timeOffLength';
import { asItStands } from '../../utils/schedule/waitingMoves';
import { EntryRow } from '../classes/EntryRow';
import { FormScreen } from '../editing/FormScreen';
import { OnlineButton } from '../editing/OnlineButton';
import { RemoveButton } from '../editing/RemoveButton';
import { useRecordForm } from '../editing/useRecordForm';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { MissingScreen } from '../frame/screens';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { PickerField } from '../ui/PickerField';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';

function TimeOffEditor({
  timeOff,
  date,
  time,
}: {
  timeOff?: TimeOff;
  date?: string;
  time?: string;
}): ReactNode {
  const api = useApi();
  const navigation = useNavigation<ScreenProps<'EditTimeOff'>['navigation']>();
  const { leave } = useLeaveGuard();
  const { now, today, timeZone } = usePracticeClock();
  const goesOnToCancel = useRef(false);
  const form = useRecordForm({
    resource: 'timeOff',
    subject: 'This time off',
    record: timeOff,
    describe: (latest) => describeTimeOff(latest, timeZone),
    valuesOf: (stored) => ({
      ...(stored
        ? daysOfTimeOff(stored, timeZone)
        : newTimeOffDays(localDate.safeParse(date).data ?? today, time, timeZone)),
      reason: stored?.reason ?? '',
    }),
    schema: timeOffInput,
    toRequest: (values) => ({ ...spanOfTimeOff(values, timeZone), reason: values.reason }),
    create: (fields) => api('createTimeOff', fields),
    update: ({ id, version }, changes) => api('updateTimeOff', { ...changes, id, version }),
    onSaved: ({ id }) =>
      leave(goesOnToCancel.current ? () => navigation.replace('CancelInTimeOff', { id }) : undefined),
  });
  const save = (thenCancel: boolean): void => {
    goesOnToCancel.current = thenCancel;
    form.submit();
  };
  const { values, set, errorOf } = form;
  const [opened] = useState(values);
  const [chosen, setChosen] = useState<typeof values>();
  const days = countDays(values);
  const span = intervalOf(spanOfTimeOff(values, timeZone));
  const visits = useAppSelector(selectOpenAppointments)
    .filter(({ classId }) => !classId)
    .map(asItStands);
  const classes = useAppSelector(selectClassEntries).filter(({ status }) => status === 'confirmed');
  const covered = inOrderOfStart(
    [...visits, ...classes].filter((entry) => intersects(intervalOf(entry), span)),
  );
  const canCancel = useAppSelector((state) => selectCancellable(state, span, now).length > 0);
  const warning = covered.length > 0 && `${countEntries(covered)} in this time will stay booked.`;

  return (
    <FormScreen
      title={timeOff ? 'Edit time off' : 'New time off'}
      form={{ ...form, submit: () => save(false) }}
      submitLabel="Save"
      summary={
        <Notice tone="warning" message={warning}>
          {canCancel && (
            <OnlineButton
              label={covered.some(isClassEntry) ? 'Save, and cancel them' : 'Save, and cancel appointments'}
              variant="plain"
              disabled={form.submitting}
              onPress={() => save(true)}
            />
          )}
        </Notice>
      }
    >
      <Column gap="lg">
        <Toggle label="Whole days" value={values.wholeDays} onChange={(wholeDays) => set({ wholeDays })} />
        <Row wrap>
          <PickerField
            grow
            required
            mode="date"
            label="First day"
            error={errorOf('startsAt')}
            value={values.firstDay}
            onChange={(firstDay) => set({ firstDay, lastDay: lastDayFor(firstDay, opened, chosen) })}
          />
          {!values.wholeDays && (
            <PickerField
              grow
              required
              mode="time"
              label="From"
              value={values.from}
              onChange={(from) => set({ from })}
            />
          )}
        </Row>
        <Row wrap>
          <PickerField
            grow
            required
            mode="date"
            label="Last day"
            error={errorOf('endsAt')}
            hint={values.wholeDays && days > 0 ? `${formatCount(days, 'day')} off` : undefined}
            value={values.lastDay}
            onChange={(lastDay) => {
              setChosen({ ...values, lastDay });
              set({ lastDay });
            }}
          />
          {!values.wholeDays && (
            <PickerField
              grow
              required
              mode="time"
              label="Until"
              value={values.until}
              onChange={(until) => set({ until })}
            />
          )}
        </Row>
        <TextField label="Reason" hint="Only you see this." {...form.text('reason')} />
      </Column>
      {covered.length > 0 && (
        <Section title="Booked in this time">
          <GrowingList
            items={covered}
            renderItem={(entry) => <EntryRow key={entry.id} entry={entry} withDate />}
          />
        </Section>
      )}
      {timeOff && (
        <RemoveButton
          label="Delete time off"
          question={{ title: 'Delete this time off?', message: 'Its time can be booked again.' }}
          remove={() => api('deleteTimeOff', { id: timeOff.id })}
        />
      )}
    </FormScreen>
  );
}

export function NewTimeOffScreen({ route }: ScreenProps<'NewTimeOff'>): ReactNode {
  return <TimeOffEditor date={route.params?.date} time={route.params?.time} />;
}

export function EditTimeOffScreen({ route }: ScreenProps<'EditTimeOff'>): ReactNode {
  const timeOff = useAppSelector((state) => state.records.timeOff[route.params.id]);
  return timeOff ? <TimeOffEditor timeOff={timeOff} /> : <MissingScreen noun="time off" />;
}
