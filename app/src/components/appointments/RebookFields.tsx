import { dateAt, isoOf, type Appointment } from '@wellness/core';
import isEmpty from 'lodash/isEmpty';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import type { ClientsVisit } from '../../redux/messages/reach';
import { selectCurrency } from '../../redux/practice/selectors';
import { selectNextVisit, type Terms } from '../../redux/series/bookAgain';
import { formatCount } from '../../utils/format/amounts';
import { formatDayAndMonth, formatMoment } from '../../utils/format/dates';
import { timesFrom } from '../../utils/schedule/waitingMoves';
import { WhoIsTold } from '../messages/WhoIsTold';
import { describeService } from '../services/describeService';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';
import { Notice } from '../ui/Notice';
import { Toggle } from '../ui/Toggle';
import { NOT_NOW, type Rebooking } from './useRebooking';

/** The next visit, as its client would hear of it. */
export function asRebooked(visit: Appointment, start: number): ClientsVisit {
  return { ...visit, ...timesFrom(isoOf(start), visit), status: 'confirmed', source: 'practitioner' };
}

export function RebookFields({ visit, rebooking }: { visit: Appointment; rebooking: Rebooking }): ReactNode {
  const { now, today, timeZone } = usePracticeClock();
  const { offers, start: chosen, insteadOf, ownTerms } = rebooking;
  const next = useAppSelector((state) => selectNextVisit(state, visit, now));
  const service = useAppSelector((state) => state.records.services[visit.serviceId]);
  const currency = useAppSelector(selectCurrency);
  const places = useAppSelector((state) => state.records.places);
  if (!service || offers.length === 0) return null;
  const describeTerms = (terms: Terms): string =>
    [describeService({ ...service, ...terms }, currency), places[terms.placeId ?? '']?.name]
      .filter(Boolean)
      .join(' · ');
  const moment = (instant: number): string => formatMoment(instant, timeZone, today);
  const day = (instant: number): string => formatDayAndMonth(dateAt(instant, timeZone));
  const open = offers.filter(({ booked }) => !booked);
  const options = open.flatMap(({ wanted, weeksLater, start }) =>
    start === undefined
      ? []
      : {
          value: start,
          label: weeksLater ? formatCount(weeksLater, 'week') : day(wanted),
          detail: start !== wanted ? 'Not free' : weeksLater ? day(wanted) : undefined,
        },
  );
  const hints = [
    next && `Their next visit is booked: ${moment(Date.parse(next.startsAt))}.`,
    ...open.map(({ wanted, start }) => start === undefined && `Nothing is free around ${day(wanted)}.`),
  ];
  const hasChoice = options.length > 0 || chosen !== NOT_NOW;
  return (
    <>
      <Field
        label={hasChoice ? 'Same time again?' : 'Next time'}
        hint={hints.filter(Boolean).join(' ')}
        error={rebooking.error}
      >
        {hasChoice && (
          <Chips
            label="Same time again?"
            perRow={4}
            options={[...options, { value: NOT_NOW, label: 'Not now' }]}
            value={chosen}
            onChange={rebooking.choose}
          />
        )}
      </Field>
      {chosen !== NOT_NOW && !isEmpty(ownTerms) && (
        <Toggle
          label={`As this visit: ${describeTerms({ ...service, ...ownTerms })}`}
          hint={`Switch off for the service’s own: ${describeTerms(service)}.`}
          value={rebooking.keepsTerms}
          onChange={rebooking.setKeepsTerms}
        />
      )}
      <Notice
        tone="warning"
        icon="clock"
        message={
          !!insteadOf && `${moment(insteadOf)} is not free. This books the nearest time: ${moment(chosen)}.`
        }
      />
      {rebooking.request && !rebooking.error && (
        <WhoIsTold
          visits={[asRebooked(visit, chosen)]}
          notify={rebooking.notifyClient}
          onChange={rebooking.setNotifyClient}
        />
      )}
    </>
  );
}
