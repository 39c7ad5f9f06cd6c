import { useNavigation } from '@react-navigation/native';
import { intersects, intervalOf, timeOffInput, type TimeOff } from '@wellness/core';
import { useRef, type ReactNode } from 'react';
import { selectOpenAppointments } from '../../redux/appointments/selectors';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectCancellable } from '../../redux/sickDay/selectors';
import type { ScreenProps } from '../../types/navigation';
import { formatCount } from '../../utils/format/amounts';
import { daysOfTimeOff, describeTimeOff, spanOfTimeOff } from '../../utils/schedule/timeOffDays';
import { asItStands } from '../../utils/schedule/waitingMoves';
import { AppointmentRow } from '../appointments/AppointmentRow';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { FormScreen } from '../forms/FormScreen';
import { OnlineButton } from '../forms/OnlineButton';
import { RemoveButton } from '../forms/RemoveButton';
import { useRecordForm } from '../forms/useRecordForm';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { MissingScreen } from '../frame/screens';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { PickerField } from '../ui/PickerField';
import { TextField } from '../ui/TextField';
import { Toggle } from '../ui/Toggle';

function TimeOffEditor({ timeOff }: { timeOff?: TimeOff }): ReactNode {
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
        : { firstDay: today, lastDay: today, wholeDays: true, from: '09:00', until: '13:00' }),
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
  const span = intervalOf(spanOfTimeOff(values, timeZone));
  const covered = useAppSelector(selectOpenAppointments)
    .map(asItStands)
    .filter((visit) => intersects(intervalOf(visit), span));
  const canCancel = useAppSelector((state) => selectCancellable(state, span, now).length > 0);
  const warning =
    covered.length > 0 && `${formatCount(covered.length, 'appointment')} in this time will stay booked.`;

  return (
    <FormScreen
      title={timeOff ? 'Edit time off' : 'New time off'}
      form={{ ...form, submit: () => save(false) }}
      submitLabel="Save"
      summary={
        <Notice tone="warning" message={warning}>
          {canCancel && (
            <OnlineButton
              label="Save, and cancel appointments"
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
            onChange={(firstDay) =>
              set({ firstDay, lastDay: firstDay > values.lastDay ? firstDay : values.lastDay })
            }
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
            value={values.lastDay}
            onChange={(lastDay) => set({ lastDay })}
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
            renderItem={(appointment) => (
              <AppointmentRow key={appointment.id} appointment={appointment} withDate />
            )}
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

export function NewTimeOffScreen(): ReactNode {
  return <TimeOffEditor />;
}

export function EditTimeOffScreen({ route }: ScreenProps<'EditTimeOff'>): ReactNode {
  const timeOff = useAppSelector((state) => state.records.timeOff[route.params.id]);
  return timeOff ? <TimeOffEditor timeOff={timeOff} /> : <MissingScreen noun="time off" />;
}
