import type { Appointment } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import { useState } from 'react';
import { useAppSelector } from '../../redux/hooks';
import {
  selectBookAgainOffers,
  selectOwnTerms,
  selectUsualWeeks,
  type Offer,
  type Terms,
} from '../../redux/series/bookAgain';
import type { WrapUp } from '../../redux/wrapUp/thunks';
import { newId } from '../../utils/device/newId';
import { useNow } from '../ui/useNow';

export const NOT_NOW = 0;

export interface Rebooking {
  offers: Offer[];
  /** The start that is chosen. It is a time and not an offer, so that it never moves unseen. */
  start: number;
  /** The visit's own time, where that is not free and the nearest one is chosen. */
  insteadOf: number | undefined;
  choose: (start: number) => void;
  /** What this visit has otherwise than its service. The next one has it too, while `keepsTerms` is on. */
  ownTerms: Partial<Terms>;
  keepsTerms: boolean;
  setKeepsTerms: (keeps: boolean) => void;
  notifyClient: boolean;
  setNotifyClient: (notify: boolean) => void;
  error: string | undefined;
  request: WrapUp['booking'];
  /** Set once the server is known to have it, even if its reply was lost. */
  booked: Appointment | undefined;
}

export function useRebooking(visit: Appointment): Rebooking {
  const now = useNow();
  const [id] = useState(() => newId());
  const [chosen, choose] = useState<number>();
  const [notifyClient, setNotifyClient] = useState(true);
  const booked = useAppSelector((state) => state.records.appointments[id]);
  const ownTerms = useAppSelector((state) => selectOwnTerms(state, visit), isEqual);
  const [keepsTerms, setKeepsTerms] = useState(true);
  const terms = keepsTerms ? ownTerms : {};
  const offers = useAppSelector(
    (state) => (visit.clientId ? selectBookAgainOffers(state, visit, now, terms) : []),
    isEqual,
  );
  const weeks = useAppSelector((state) => selectUsualWeeks(state, visit, now));
  const usual = offers.find((offer) => weeks && offer.weeksLater === weeks && offer.start === offer.wanted);
  // Another device may have made this very booking.
  const isMade = offers.some((offer) => offer.booked && Date.parse(offer.booked.startsAt) === chosen);
  const start = isMade ? NOT_NOW : (chosen ?? usual?.start ?? NOT_NOW);
  const offer = offers.find((each) => each.start === start && !each.booked);
  const isWanted = start !== NOT_NOW && !booked;
  return {
    offers,
    start,
    insteadOf: offer?.wanted === start ? undefined : offer?.wanted,
    choose,
    ownTerms,
    keepsTerms,
    setKeepsTerms,
    notifyClient,
    setNotifyClient,
    error: isWanted && !offer ? 'The time that you chose is no longer free. Choose again.' : undefined,
    request: isWanted ? { id, start, notifyClient, terms } : undefined,
    booked,
  };
}
