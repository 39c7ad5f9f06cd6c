import {
  dateAt,
  instantOf,
  isoOf,
  isOpen,
  minutesOfTime,
  type GroupClass,
  type LocalDate,
  type Service,
} from '@wellness/core';
import uniqBy from 'lodash/uniqBy';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectActiveServices } from '../../redux/services/selectors';
import { useHistory } from '../../redux/sync/history';
import type { ScreenProps } from '../../types/navigation';
import { formatShortDay, formatTimeRange } from '../../utils/format/dates';
import { warningFor } from '../../utils/format/timeProblems';
import { timesFrom } from '../../utils/schedule/waitingMoves';
import { presetInAddress } from '../appointments/presetInAddress';
import { NO_LENGTH, useFreeTimes } from '../appointments/useFreeTimes';
import { FormScreen } from '../editing/FormScreen';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { StackScreen } from '../frame/screens';
import { WhoIsTold } from '../messages/WhoIsTold';
import { PlaceChooser } from '../places/PlaceChooser';
import { PlanSummary } from '../series/DateList';
import { EditedDates } from '../series/EditedDates';
import { NotLoaded } from '../series/NotLoaded';
import { RepeatFields } from '../series/RepeatFields';
import { SavedDates } from '../series/SavedDates';
import { ScopeChooser } from '../series/ScopeChooser';
import { useScope } from '../series/useScope';
import { SlotChooser } from '../timePickers/SlotChooser';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { EmptyState } from '../ui/EmptyState';
import { FieldError } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useClassForm, type ClassValues } from './useClassForm';

const MAX_CLIENTS_NAMED = 2;

interface Props {
  groupClass?: GroupClass;
  preset?: Partial<ClassValues>;
  date: LocalDate;
  onSaved?: (first: { id: string }) => void;
}

function usualValuesOf({ id, capacity, placeId }: Service): Partial<ClassValues> {
  return { serviceId: id, capacity: String(capacity), placeId: placeId ?? '' };
}

function useClassServices(): Service[] {
  return useAppSelector(selectActiveServices).filter(({ capacity }) => capacity);
}

function ClassEditor({ groupClass, preset, date, onSaved }: Props): ReactNode {
  const { timeZone } = usePracticeClock();
  const offers = useClassServices();
  const appointments = useAppSelector((state) => state.records.appointments);
  const [notifyClient, setNotifyClient] = useState(true);
  const scope = useScope(groupClass);
  const form = useClassForm({ groupClass, preset, scope, notifyClient, onSaved });
  const { serviceId, startsAt, capacity, placeId, repeat } = form.values;
  const service = useAppSelector((state) => state.records.services[serviceId]);
  const length = groupClass ?? service ?? NO_LENGTH;
  const following = scope.following(startsAt);
  const freeTimes = useFreeTimes(length, [form.id, ...following.ids], serviceId);

  const [firstFound] = form.found;
  if (firstFound) return <SavedDates saved={form.found} onDone={async () => onSaved?.(firstFound)} />;
  if (groupClass?.status === 'cancelled')
    return (
      <StackScreen title="Edit class">
        <Notice tone="info" icon="info" message="This class has been cancelled, so it cannot be changed." />
      </StackScreen>
    );

  const start = Date.parse(startsAt);
  const moves = startsAt !== groupClass?.startsAt;
  const changesPlace = placeId !== (groupClass?.placeId ?? '');
  const changesTerms = changesPlace || capacity !== String(groupClass?.capacity);
  const terms = { capacity: parseInt(capacity), placeId: placeId || null };
  const dates = (moves || changesTerms) && { following, freeTimes, terms, changesTerms };
  const newStarts = new Map(
    following.changes
      .filter(({ from, to, skipped }) => !skipped && (to !== from || changesPlace))
      .map(({ member, to }) => [member.id, isoOf(to)]),
  );
  if (startsAt && (moves || changesPlace)) newStarts.set(form.id, startsAt);
  const told = Object.values(appointments).flatMap((seat) => {
    const newStart = newStarts.get(seat.classId ?? '');
    return newStart && isOpen(seat.status) ? { ...seat, ...timesFrom(newStart, seat) } : [];
  });
  const list = { noun: 'class' as const, freeTimes, refused: form.refused };
  const summary = startsAt !== '' && (
    <>
      {form.plan ? (
        <PlanSummary {...list} plan={form.plan} />
      ) : (
        <>
          <Text variant="label" centered>
            {formatShortDay(dateAt(start, timeZone))} ·{' '}
            {formatTimeRange(timesFrom(startsAt, length), timeZone)}
          </Text>
          <Notice tone="warning" message={moves && !form.failure && warningFor(freeTimes, start)} />
        </>
      )}
      {dates && <ScopeChooser {...dates} scope={scope} noun="class" unanswered={form.unanswered} />}
      <WhoIsTold
        visits={told}
        listed={uniqBy(told, 'clientId').length > MAX_CLIENTS_NAMED}
        notify={notifyClient}
        onChange={setNotifyClient}
      />
    </>
  );
  return (
    <FormScreen
      title={groupClass ? 'Edit class' : 'New class'}
      form={form}
      submitLabel="Save"
      summary={summary}
    >
      {groupClass ? (
        <Text variant="strong">{groupClass.serviceName}</Text>
      ) : (
        <Section title="Class" required>
          <Chips
            label="Class"
            options={offers.map(({ id, name }) => ({ value: id, label: name }))}
            value={serviceId}
            disabled={form.unanswered}
            onChange={(chosen) => {
              const offer = offers.find(({ id }) => id === chosen);
              if (offer && chosen !== serviceId) form.set(usualValuesOf(offer));
            }}
          />
          <FieldError error={form.errorOf('serviceId')} />
        </Section>
      )}
      <Section title="Time" required>
        <FieldError error={form.errorOf('startsAt')} />
        <SlotChooser
          freeTimes={freeTimes}
          anyTime
          firstDate={date}
          startsAt={startsAt}
          onChange={(chosen) => form.set({ startsAt: chosen })}
        />
      </Section>
      <TextField
        label="Capacity"
        required
        inputMode="numeric"
        hint="How many people can take part."
        {...form.text('capacity')}
      />
      <PlaceChooser
        placeId={placeId}
        optional={!service?.placeId || groupClass?.placeId === null}
        error={form.errorOf('placeId')}
        onChange={(chosen) => form.set({ placeId: chosen })}
      />
      {!groupClass && (
        <RepeatFields
          {...list}
          plan={form.plan}
          values={repeat}
          unanswered={form.unanswered}
          onChange={(values) => form.set({ repeat: values })}
        />
      )}
      {dates && <EditedDates {...dates} />}
    </FormScreen>
  );
}

export function NewClassScreen({ navigation, route }: ScreenProps<'NewClass'>): ReactNode {
  const { leave } = useLeaveGuard();
  const { today, timeZone } = usePracticeClock();
  const { date = today, time, serviceId } = presetInAddress(route.params);
  const offers = useClassServices();
  const service = offers.find(({ id }) => id === serviceId) ?? offers[0];
  if (!service)
    return (
      <StackScreen title="New class">
        <EmptyState icon="users" title="No class service yet" message="A service with a capacity is a class.">
          <Button label="Add a service" variant="soft" onPress={() => navigation.navigate('NewService')} />
        </EmptyState>
      </StackScreen>
    );
  return (
    <ClassEditor
      date={date}
      preset={{
        ...usualValuesOf(service),
        startsAt: time ? isoOf(instantOf(date, minutesOfTime(time), timeZone)) : '',
      }}
      onSaved={({ id }) => leave(() => navigation.replace('Class', { id }))}
    />
  );
}

export function EditClassScreen({ route }: ScreenProps<'EditClass'>): ReactNode {
  const { id } = route.params;
  const { timeZone } = usePracticeClock();
  const groupClass = useAppSelector((state) => state.records.classes[id]);
  const status = useHistory('getClass', !groupClass && { id });
  if (!groupClass) return <NotLoaded title="Edit class" noun="class" status={status} />;
  return <ClassEditor groupClass={groupClass} date={dateAt(Date.parse(groupClass.startsAt), timeZone)} />;
}
