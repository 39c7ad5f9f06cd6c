import {
  dateAt,
  isoOf,
  laterMembers,
  planFollowing,
  type FollowingChoices,
  type PlannedChange,
  type SeriesMember,
} from '@wellness/core';
import { useState } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectMembers } from '../../redux/series/members';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { useRefusedStarts } from './usePlanner';

type ScopeValue = 'this' | 'following';
type Choices = Required<Omit<FollowingChoices, 'listed'>>;

const NO_CHOICES: Choices = { include: [], skip: [], moves: [] };

/** "This and following" for one new start, or for none. */
export interface Following<Member = SeriesMember> {
  /** The chosen one first. Empty while only that one changes. */
  changes: PlannedChange<Member>[];
  ids: string[];
  /** The plan as it is before she skips, moves or includes any date. */
  proposed: PlannedChange<Member>[];
  choices: Choices;
  choose: (choices: Choices) => void;
  /** Starts that the server has refused. */
  refused: number[];
  /** Sends the scope with the plan that is shown, so that the server does that plan or nothing. */
  save: <Saved>(
    send: (request: FollowingChoices & { scope?: ScopeValue }) => Promise<Saved>,
  ) => Promise<Saved>;
}

export interface Scope<Member = SeriesMember> {
  value: ScopeValue;
  onChange: (value: ScopeValue) => void;
  later: Member[];
  following: (startsAt?: string) => Following<Member>;
}

/** How much of its series an edit or a cancellation of a visit or class takes in. */
export function useScope<Member extends SeriesMember>(chosen: Member | undefined): Scope<Member> {
  const { now, timeZone } = usePracticeClock();
  const rule = useAppSelector(({ records }) => records.series[chosen?.seriesId ?? '']);
  const members = useAppSelector((state) => selectMembers(state, chosen?.seriesId)) as Member[];
  const [wanted, setWanted] = useState<ScopeValue>('this');
  const [decided, setDecided] = useState<{ startsAt?: string; choices: Choices }>();
  const [refused, markingRefused] = useRefusedStarts();
  const later = chosen && rule ? laterMembers(members, chosen, now) : [];
  const value = later.length > 0 ? wanted : 'this';
  const isLater = (id: string): boolean => later.some((each) => each.id === id);

  function following(startsAt?: string): Following<Member> {
    // What was decided for another start no longer applies, and another device may have taken a date away.
    const { include, skip, moves } = decided && decided.startsAt === startsAt ? decided.choices : NO_CHOICES;
    const choices = {
      include: include.filter(isLater),
      skip: skip.filter(isLater),
      moves: moves.filter(({ id }) => isLater(id)),
    };
    const planWith = (made: Choices): PlannedChange<Member>[] =>
      value === 'following' && chosen && rule && startsAt !== ''
        ? planFollowing({ rule, members, chosen, now, timeZone }, { ...made, startsAt }).changes
        : [];
    const changes = planWith(choices);
    return {
      changes,
      ids: changes.map(({ member }) => member.id),
      proposed: planWith(NO_CHOICES),
      choices,
      choose: (made) => setDecided({ startsAt, choices: made }),
      refused,
      save(send) {
        if (changes.length === 0) return send({});
        const listed = changes.map(({ member, to }) => ({ id: member.id, startsAt: isoOf(to) }));
        const dates = changes.map(({ to }) => ({ date: dateAt(to, timeZone), start: to }));
        return markingRefused({ dates }, send({ scope: 'following', ...choices, listed }));
      },
    };
  }

  function onChange(next: ScopeValue): void {
    setWanted(next);
    setDecided(undefined);
  }
  return { value, onChange, later, following };
}
