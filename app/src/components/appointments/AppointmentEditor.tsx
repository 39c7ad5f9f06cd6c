import { useNavigation } from '@react-navigation/native';
import {
  dateAt,
  instantOf,
  isoOf,
  isOpen,
  minutesOfTime,
  type Appointment,
  type LocalDate,
} from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { selectAppointmentsInOrder } from '../../redux/appointments/selectors';
import { useApi, useAppSelector } from '../../redux/hooks';
import { newsOfEdit } from '../../redux/messages/reach';
import { selectCurrency } from '../../redux/practice/selectors';
import { selectOwnTerms } from '../../redux/series/bookAgain';
import { selectServices } from '../../redux/services/selectors';
import type { ScreenProps } from '../../types/navigation';
import { formatShortDay, formatTimeRange } from '../../utils/format/dates';
import { warningFor } from '../../utils/format/timeProblems';
import { timesFrom } from '../../utils/schedule/waitingMoves';
import { FormScreen } from '../editing/FormScreen';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { WhoIsTold } from '../messages/WhoIsTold';
import { PlaceChooser } from '../places/PlaceChooser';
import { PlanSummary } from '../series/DateList';
import { EditedDates } from '../series/EditedDates';
import { RepeatFields } from '../series/RepeatFields';
import { SavedDates } from '../series/SavedDates';
import { ScopeChooser } from '../series/ScopeChooser';
import { useScope } from '../series/useScope';
import { describeService } from '../services/describeService';
import { FirstServicePrompt } from '../services/FirstServicePrompt';
import { SlotChooser, startAround } from '../timePickers/SlotChooser';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Button } from '../ui/Button';
import { Section } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FieldError } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { CancelledEditor } from './CancelledEditor';
import { ClientChooser } from './ClientChooser';
import { presetInAddress } from './presetInAddress';
import { useAppointmentForm, valuesOfTerms, type AppointmentValues, type Offer } from './useAppointmentForm';
import { NO_LENGTH, useBookableTimes } from './useFreeTimes';
import { VisitTerms } from './VisitTerms';
import { WithAppointment } from './WithAppointment';

interface Props {
  appointment?: Appointment;
  preset?: Partial<AppointmentValues>;
  likelyServiceId?: string;
  tappedTime?: number;
  date: LocalDate;
  onBlock?: () => void;
  onSaved?: (first: { id: string }) => void;
}

function AppointmentEditor({
  appointment,
  preset,
  likelyServiceId,
  tappedTime,
  date,
  onBlock,
  onSaved,
}: Props): ReactNode {
  const api = useApi();
  const navigation = useNavigation();
  const { timeZone } = usePracticeClock();
  const currency = useAppSelector(selectCurrency);
  const booked = useAppSelector(selectAppointmentsInOrder);
  // The appointment's own service stays on offer, on the terms that it was booked at.
  const offers = useAppSelector(selectServices).flatMap((service): Offer[] =>
    service.id === appointment?.serviceId
      ? [{ ...appointment, id: service.id, name: appointment.serviceName, isClass: !!service.capacity }]
      : service.archived
        ? []
        : [{ ...service, currency, isClass: !!service.capacity }],
  );
  const offerOf = (serviceId?: string) => offers.find(({ id }) => id === serviceId);
  const offerFor = ({ serviceId, clientId }: AppointmentValues): Offer | undefined => {
    if (serviceId) return offerOf(serviceId);
    // Time that is free has no class in it.
    const last = booked.findLast((visit) => visit.clientId === clientId && !(tappedTime && visit.classId));
    return (
      offerOf(likelyServiceId) ??
      offerOf(last?.serviceId) ??
      offers.find(({ isClass }) => !isClass) ??
      offers[0]
    );
  };

  const [notifyClient, setNotifyClient] = useState(true);
  const scope = useScope(appointment);
  const form = useAppointmentForm({
    appointment,
    preset,
    offerFor,
    scope,
    notifyClient,
    onSaved,
  });
  const { clientId, serviceId, startsAt } = form.values;
  const offer = form.terms;
  const following = scope.following(startsAt);
  const freeTimes = useBookableTimes(offer ?? NO_LENGTH, [form.id, ...following.ids], offer?.id);
  const servicePlaceId = useAppSelector((state) => state.records.services[offer?.id ?? '']?.placeId);
  const title = appointment ? 'Edit appointment' : 'New appointment';
  const note = (
    <TextField label="Note" multiline hint="Only you see this." {...form.text('practitionerNote')} />
  );

  const [firstFound] = form.found;
  if (firstFound) {
    const keepNoteAndOpen = async (): Promise<void> => {
      const { id, version } = firstFound;
      const practitionerNote = form.values.practitionerNote.trim();
      if (
        practitionerNote &&
        'practitionerNote' in firstFound &&
        practitionerNote !== firstFound.practitionerNote
      )
        await api('updateAppointment', { id, version, practitionerNote });
      onSaved?.(firstFound);
    };
    return <SavedDates saved={form.found} onDone={keepNoteAndOpen} />;
  }
  if (appointment?.status === 'cancelled') return <CancelledEditor appointment={appointment} form={form} />;
  if (appointment && !isOpen(appointment.status)) {
    return (
      <FormScreen title={title} form={form} submitLabel="Save">
        <Notice tone="info" icon="info" message="This appointment is over, so only its note can change." />
        {note}
      </FormScreen>
    );
  }

  const start = Date.parse(startsAt);
  const changesLength =
    serviceId !== appointment?.serviceId || offer?.durationMin !== appointment.durationMin;
  const keepsTime = startsAt === appointment?.startsAt && !changesLength;
  const seatClass = freeTimes.classAt?.(start);
  const usualPlaceId = form.usualPlaceId(offer?.id ?? '');
  const placeId = seatClass && !keepsTime ? seatClass.placeId : (form.values.placeId ?? usualPlaceId) || null;
  const edited = offer &&
    startsAt !== '' && {
      status: 'confirmed' as const,
      source: 'practitioner' as const,
      movedFrom: null,
      cancelledBy: null,
      ...appointment,
      ...timesFrom(startsAt, seatClass ?? offer),
      clientId,
      placeId,
      serviceName: offer.name,
      priceMinor: offer.priceMinor,
      currency: offer.currency,
    };
  const answersMove = !!appointment?.movedFrom && (!keepsTime || clientId !== appointment.clientId);
  const news = edited && clientId ? newsOfEdit(appointment, edited) : [];
  const list = { noun: 'visit' as const, freeTimes, refused: form.refused };
  const changesTerms =
    changesLength ||
    clientId !== appointment.clientId ||
    offer.priceMinor !== appointment.priceMinor ||
    (!seatClass && placeId !== appointment.placeId);
  const terms = {
    serviceId,
    priceMinor: offer?.priceMinor,
    ...(!offer?.isClass && { durationMin: offer?.durationMin, placeId }),
  };
  const dates = (changesTerms || !keepsTime) && { following, freeTimes, terms, changesTerms, changesLength };
  // A later visit may be news even where the first has passed.
  const lastStart =
    form.plan?.dates.findLast(({ skipped }) => !skipped)?.start ??
    following.changes.findLast(({ skipped }) => !skipped)?.to;
  const told =
    offer && lastStart ? news.map((visit) => ({ ...visit, ...timesFrom(isoOf(lastStart), offer) })) : news;
  const summary = edited && (
    <>
      {form.plan ? (
        <PlanSummary {...list} plan={form.plan} />
      ) : (
        <>
          <Text variant="label" centered>
            {formatShortDay(dateAt(start, timeZone))} · {formatTimeRange(edited, timeZone)}
          </Text>
          <Notice tone="warning" message={!keepsTime && !form.failure && warningFor(freeTimes, start)} />
        </>
      )}
      {dates && <ScopeChooser {...dates} scope={scope} noun="visit" unanswered={form.unanswered} />}
      <Notice
        tone="info"
        icon="info"
        message={answersMove && 'Saving confirms this time, and frees the old one.'}
      />
      <WhoIsTold visits={told} notify={notifyClient} onChange={setNotifyClient} />
    </>
  );
  return (
    <FormScreen title={title} form={form} submitLabel="Save" summary={summary}>
      {onBlock && !clientId && (
        <Button label="Block this time" icon="slash" variant="soft" onPress={onBlock} />
      )}
      <ClientChooser
        clientId={clientId}
        error={form.errorOf('clientId')}
        onChange={(chosen) => form.set({ clientId: chosen })}
      />
      {offers.length === 0 ? (
        <FirstServicePrompt />
      ) : (
        <Section title="Service" required>
          <Chips
            label="Service"
            options={offers.map((each) => ({
              value: each.id,
              label: each.name,
              detail: describeService(each.id === offer?.id ? offer : each, each.currency),
            }))}
            value={offer?.id}
            onChange={(chosen) =>
              form.set({
                serviceId: chosen,
                ...(chosen !== offer?.id && { priceMinor: null, durationMin: null }),
              })
            }
          />
          <FieldError error={form.errorOf('serviceId')} />
        </Section>
      )}
      {offer && (
        <Section title="Time" required>
          <FieldError error={form.errorOf('startsAt')} />
          <SlotChooser
            freeTimes={freeTimes}
            firstDate={date}
            tappedTime={tappedTime}
            onScheduleClass={(day, time) =>
              navigation.navigate('NewClass', { serviceId: offer.id, date: day, ...(time && { time }) })
            }
            startsAt={startsAt}
            onChange={(chosen) => form.set({ startsAt: chosen })}
          />
        </Section>
      )}
      {offer && !offer.isClass && (
        <PlaceChooser
          placeId={placeId ?? ''}
          optional={!servicePlaceId || !usualPlaceId}
          error={form.errorOf('placeId')}
          onChange={(chosen) => form.set({ placeId: chosen === (usualPlaceId ?? '') ? null : chosen })}
        />
      )}
      {offer && !appointment && (
        <RepeatFields
          {...list}
          plan={form.plan}
          values={form.values.repeat}
          unanswered={form.unanswered}
          onChange={(repeat) => form.set({ repeat })}
        />
      )}
      {note}
      {offer && <VisitTerms form={form} offer={offer} />}
      {dates && <EditedDates {...dates} />}
    </FormScreen>
  );
}

export function NewAppointmentScreen({ navigation, route }: ScreenProps<'NewAppointment'>): ReactNode {
  const { leave } = useLeaveGuard();
  const { today, timeZone } = usePracticeClock();
  const { date = today, time, clientId = '', serviceId, like = '' } = presetInAddress(route.params);
  const tapped = time ? instantOf(date, minutesOfTime(time), timeZone) : undefined;
  const services = useAppSelector(selectServices).filter(({ archived }) => !archived);
  const service =
    services.find(({ id }) => id === serviceId) ?? services.find(({ capacity }) => !capacity) ?? services[0];
  const currency = useAppSelector(selectCurrency);
  const own = useAppSelector((state) => {
    const visit = state.records.appointments[like];
    return visit && visit.serviceId === service?.id ? selectOwnTerms(state, visit) : {};
  }, shallowEqual);
  const freeTimes = useBookableTimes({ ...(service ?? NO_LENGTH), ...own }, [], service?.id);
  // Fitted to the service that the editor opens with, so that an untouched form has no changes to discard.
  const [startsAt] = useState(() => startAround(tapped, freeTimes));
  return (
    <AppointmentEditor
      date={date}
      preset={{ clientId, startsAt, ...valuesOfTerms(own, currency) }}
      tappedTime={tapped}
      likelyServiceId={serviceId}
      onBlock={time ? () => leave(() => navigation.replace('NewTimeOff', { date, time })) : undefined}
      onSaved={({ id }) => leave(() => navigation.replace('Appointment', { id }))}
    />
  );
}

export function EditAppointmentScreen({ route }: ScreenProps<'EditAppointment'>): ReactNode {
  const { timeZone } = usePracticeClock();
  return (
    <WithAppointment id={route.params.id}>
      {(appointment) => (
        <AppointmentEditor
          appointment={appointment}
          date={dateAt(Date.parse(appointment.startsAt), timeZone)}
        />
      )}
    </WithAppointment>
  );
}
