import {
  dateAt,
  instantOf,
  isOpen,
  localDate,
  minutesOfTime,
  type Appointment,
  type LocalDate,
  type VisitLength,
} from '@wellness/core';
import { useState, type ReactNode } from 'react';
import * as z from 'zod';
import { selectAppointmentsInOrder } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import { newsOfEdit } from '../../redux/messages/reach';
import { selectCurrency } from '../../redux/practice/selectors';
import { selectServices } from '../../redux/services/selectors';
import type { ScreenProps } from '../../types/navigation';
import { formatShortDay, formatTimeRange } from '../../utils/format/dates';
import { timesFrom } from '../../utils/schedule/waitingMoves';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { FormScreen } from '../forms/FormScreen';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { WhoIsTold } from '../messages/WhoIsTold';
import { PlaceChooser } from '../places/PlaceChooser';
import { describeService } from '../services/describeService';
import { FirstServicePrompt } from '../services/FirstServicePrompt';
import { Section } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { FieldError } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { CancelledEditor } from './CancelledEditor';
import { ClientChooser } from './ClientChooser';
import { SlotChooser, startAround } from './SlotChooser';
import { useAppointmentForm, type AppointmentValues } from './useAppointmentForm';
import { useFreeTimes } from './useFreeTimes';
import { WithAppointment } from './WithAppointment';

interface Props {
  appointment?: Appointment;
  preset?: Partial<AppointmentValues>;
  likelyServiceId?: string;
  tappedTime?: number;
  date: LocalDate;
  onSaved?: (appointment: Appointment) => void;
}

type Offer = VisitLength & { id: string; name: string; priceMinor: number; currency: string };

const NO_LENGTH = { durationMin: 0, bufferMin: 0 };

function AppointmentEditor({
  appointment,
  preset,
  likelyServiceId,
  tappedTime,
  date,
  onSaved,
}: Props): ReactNode {
  const { timeZone } = usePracticeClock();
  const currency = useAppSelector(selectCurrency);
  const booked = useAppSelector(selectAppointmentsInOrder);
  // The appointment's own service stays on offer, on the terms that it was booked at.
  const offers = useAppSelector(selectServices).flatMap((service): Offer[] =>
    service.id === appointment?.serviceId
      ? [{ ...appointment, id: service.id, name: appointment.serviceName }]
      : service.archived
        ? []
        : [{ ...service, currency }],
  );
  const offerOf = (serviceId?: string) => offers.find(({ id }) => id === serviceId);
  const suggestService = (clientId: string) =>
    (
      offerOf(likelyServiceId) ??
      offerOf(booked.findLast((visit) => visit.clientId === clientId)?.serviceId) ??
      offers[0]
    )?.id;

  const [notifyClient, setNotifyClient] = useState(true);
  const form = useAppointmentForm({ appointment, preset, suggestService, notifyClient, onSaved });
  const { clientId, serviceId, startsAt } = form.values;
  const offer = offerOf(serviceId || suggestService(clientId));
  const freeTimes = useFreeTimes(offer ?? NO_LENGTH, form.id);
  const servicePlaceId = useAppSelector((state) => state.records.services[offer?.id ?? '']?.placeId);
  const title = appointment ? 'Edit appointment' : 'New appointment';
  const note = (
    <TextField label="Note" multiline hint="Only you see this." {...form.text('practitionerNote')} />
  );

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
  const keepsTime = startsAt === appointment?.startsAt && serviceId === appointment.serviceId;
  const usualPlaceId = form.usualPlaceId(offer?.id ?? '');
  const placeId = (form.values.placeId ?? usualPlaceId) || null;
  const edited = offer &&
    startsAt !== '' && {
      status: 'confirmed' as const,
      source: 'practitioner' as const,
      movedFrom: null,
      cancelledBy: null,
      ...appointment,
      ...timesFrom(startsAt, offer),
      clientId,
      placeId,
      serviceName: offer.name,
      priceMinor: offer.priceMinor,
      currency: offer.currency,
    };
  const answersMove = !!appointment?.movedFrom && (!keepsTime || clientId !== appointment.clientId);
  const summary = edited && (
    <>
      <Text variant="label" centered>
        {formatShortDay(dateAt(start, timeZone))} · {formatTimeRange(edited, timeZone)}
      </Text>
      <Notice tone="warning" message={!keepsTime && !form.failure && freeTimes.warningFor(start)} />
      <Notice
        tone="info"
        icon="info"
        message={answersMove && 'Saving confirms this time, and frees the old one.'}
      />
      <WhoIsTold
        visits={clientId ? newsOfEdit(appointment, edited) : []}
        notify={notifyClient}
        onChange={setNotifyClient}
      />
    </>
  );
  return (
    <FormScreen title={title} form={form} submitLabel="Save" summary={summary}>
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
              detail: describeService(each, each.currency),
            }))}
            value={offer?.id}
            onChange={(chosen) => form.set({ serviceId: chosen })}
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
            startsAt={startsAt}
            onChange={(chosen) => form.set({ startsAt: chosen })}
          />
        </Section>
      )}
      {offer && (
        <PlaceChooser
          placeId={placeId ?? servicePlaceId ?? ''}
          optional={!servicePlaceId}
          error={form.errorOf('placeId')}
          onChange={(chosen) =>
            form.set({ placeId: chosen === (usualPlaceId ?? servicePlaceId ?? '') ? null : chosen })
          }
        />
      )}
      {note}
    </FormScreen>
  );
}

// A browser's address can hold anything.
const presetInAddress = z.object({
  date: localDate.optional(),
  time: z.iso.time().optional(),
  clientId: z.guid().optional(),
  serviceId: z.guid().optional(),
});

export function NewAppointmentScreen({ navigation, route }: ScreenProps<'NewAppointment'>): ReactNode {
  const { leave } = useLeaveGuard();
  const { today, timeZone } = usePracticeClock();
  const { date = today, time, clientId = '', serviceId } = presetInAddress.safeParse(route.params).data ?? {};
  const tapped = time ? instantOf(date, minutesOfTime(time), timeZone) : undefined;
  const services = useAppSelector(selectServices).filter(({ archived }) => !archived);
  const freeTimes = useFreeTimes(services[0] ?? NO_LENGTH, '');
  // Fitted to the service that the editor opens with, so that an untouched form has no changes to discard.
  const [startsAt] = useState(() => startAround(tapped, freeTimes));
  return (
    <AppointmentEditor
      date={date}
      preset={{ clientId, startsAt }}
      tappedTime={tapped}
      likelyServiceId={serviceId}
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
