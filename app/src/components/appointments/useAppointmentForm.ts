import {
  appointmentFields,
  isOpen,
  parsePrice,
  visitDuration,
  type Appointment,
  type FieldErrors,
  type VisitLength,
} from '@wellness/core';
import pick from 'lodash/pick';
import { useApi, useAppSelector } from '../../redux/hooks';
import type { Terms } from '../../redux/series/bookAgain';
import type { Member } from '../../redux/series/members';
import { MINUTES, typedNumber } from '../../utils/format/typedNumber';
import { amountText } from '../../utils/money/typedAmount';
import type { Plan, RepeatValues } from '../../utils/repeatPlan';
import { useOverride } from '../editing/useOverride';
import { useRecordForm, type RecordForm } from '../editing/useRecordForm';
import { usePlanner } from '../series/usePlanner';
import type { Scope } from '../series/useScope';
import { useSeriesStart } from '../series/useSeriesStart';
import { useDescribeAppointment } from './useDescribeAppointment';

export interface AppointmentValues extends Record<
  'clientId' | 'serviceId' | 'startsAt' | 'practitionerNote',
  string
> {
  /** Null until the user chooses one, and blank for none. */
  placeId: string | null;
  /** Null until the user types one. */
  priceMinor: string | null;
  durationMin: string | null;
  repeat: RepeatValues | null;
}

export type Offer = VisitLength & {
  id: string;
  name: string;
  priceMinor: number;
  currency: string;
  isClass: boolean;
};

export interface AppointmentForm extends RecordForm<AppointmentValues> {
  /** The place that a visit for a service gets, unless the user chooses one. */
  usualPlaceId: (serviceId: string) => string | null;
  /** The chosen service, with any price and length that were typed for it. */
  terms: Offer | undefined;
  plan: Plan | undefined;
  refused: number[];
  /** The series that a save without an answer turns out to have made. */
  found: Member[];
}

interface Options {
  appointment?: Appointment;
  preset?: Partial<AppointmentValues>;
  /** The chosen service, or the one that counts as chosen until the user chooses one. */
  offerFor: (values: AppointmentValues) => Offer | undefined;
  scope: Scope;
  notifyClient: boolean;
  onSaved?: (first: { id: string }) => void;
}

const USUAL = { placeId: null, priceMinor: null, durationMin: null, repeat: null };
const BLANK = { ...USUAL, clientId: '', serviceId: '', startsAt: '', practitionerNote: '' };

function valuesOf({ clientId, serviceId, startsAt, practitionerNote }: Appointment): AppointmentValues {
  return {
    ...USUAL,
    clientId: clientId ?? '',
    serviceId,
    startsAt,
    practitionerNote: practitionerNote ?? '',
  };
}

/** Terms as if they had been typed. */
export function valuesOfTerms(
  { placeId, durationMin, priceMinor }: Partial<Terms>,
  currency: string,
): Partial<AppointmentValues> {
  return {
    placeId: placeId ?? null,
    durationMin: durationMin?.toString() ?? null,
    priceMinor: priceMinor === undefined ? null : amountText(priceMinor, currency),
  };
}

/** Holds only what was typed and can be used. */
function typedTerms(
  values: AppointmentValues,
  offer: Offer | undefined,
): { typed: { priceMinor?: number; durationMin?: number }; errors: FieldErrors } {
  const price =
    offer && values.priceMinor !== null ? parsePrice(values.priceMinor, offer.currency) : undefined;
  const duration =
    values.durationMin === null || offer?.isClass
      ? undefined
      : visitDuration.safeParse(typedNumber(values.durationMin, MINUTES));
  return {
    typed: {
      ...(price && 'minor' in price && { priceMinor: price.minor }),
      ...(duration?.success && { durationMin: duration.data }),
    },
    errors: {
      ...(price && 'error' in price && { priceMinor: price.error }),
      ...(duration?.error && { durationMin: duration.error.issues[0]?.message ?? '' }),
    },
  };
}

export function useAppointmentForm({
  appointment,
  preset,
  offerFor,
  scope,
  notifyClient,
  onSaved,
}: Options): AppointmentForm {
  const api = useApi();
  const describe = useDescribeAppointment();
  const askingToOverride = useOverride('Book');
  const planOf = usePlanner();
  const seriesStart = useSeriesStart(onSaved);
  const found = useAppSelector(seriesStart.selectFound);
  const services = useAppSelector((state) => state.records.services);
  const isSeat = (serviceId: string): boolean => !!services[serviceId]?.capacity;
  const usualPlaceId = (serviceId: string): string | null =>
    (serviceId === appointment?.serviceId ? appointment.placeId : services[serviceId]?.placeId) ?? null;
  // Once it is over, what was chosen before that must not keep the note from being saved.
  const isOver = !!appointment && !isOpen(appointment.status);

  const form: RecordForm<AppointmentValues> = useRecordForm({
    resource: 'appointments',
    subject: scope.value === 'following' ? 'This series' : 'This appointment',
    record: appointment,
    valuesOf: (stored): AppointmentValues => (stored ? valuesOf(stored) : { ...BLANK, ...preset }),
    schema: appointmentFields,
    toRequest(values) {
      const { clientId, serviceId, startsAt } = isOver ? valuesOf(appointment) : values;
      const request = { clientId, serviceId, startsAt, practitionerNote: values.practitionerNote };
      if (isOver) return request;
      const offer = offerFor(values);
      return {
        ...request,
        ...typedTerms(values, offer).typed,
        serviceId: serviceId || offer?.id,
        placeId: offer?.isClass ? undefined : (values.placeId ?? usualPlaceId(offer?.id ?? '')) || null,
      };
    },
    check: (values) =>
      isOver ? {} : { ...typedTerms(values, offerFor(values)).errors, ...planOf(values)?.errors },
    describe,
    saveInstead(fields) {
      const plan = planOf(form.values);
      return (
        plan &&
        askingToOverride(
          (overrideAvailability) =>
            seriesStart.save(fields.id, plan, (repeat) =>
              api('createSeries', { ...fields, ...repeat, overrideAvailability, notifyClient }),
            ),
          isSeat(fields.serviceId),
        )
      );
    },
    create: (fields) =>
      askingToOverride(
        (overrideAvailability) => api('createAppointment', { ...fields, overrideAvailability, notifyClient }),
        isSeat(fields.serviceId),
      ),
    update: ({ id, version, serviceId }, changes, fields) =>
      askingToOverride(
        (overrideAvailability) =>
          scope.following(form.values.startsAt).save((following) =>
            api('updateAppointment', {
              // A new service brings its own terms, unless those that stay are named.
              ...(changes.serviceId && pick(fields, 'placeId', 'priceMinor', 'durationMin')),
              ...changes,
              ...following,
              id,
              version,
              overrideAvailability,
              notifyClient,
            }),
          ),
        isSeat(changes.serviceId ?? serviceId),
      ),
    onSaved,
  });
  const offer = offerFor(form.values);
  return {
    ...form,
    usualPlaceId,
    terms: offer && { ...offer, ...typedTerms(form.values, offer).typed },
    plan: planOf(form.values),
    refused: seriesStart.refused,
    found,
  };
}
