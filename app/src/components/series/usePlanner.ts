import type { Occurrence, Repeat, SeriesExceptions } from '@wellness/core';
import { useState } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectTimeZone, selectWeekStart } from '../../redux/practice/selectors';
import type { ApiFailure } from '../../types/api';
import { planRepeat, type Plan } from '../../utils/repeatPlan';

export function usePlanner(): (values: Parameters<typeof planRepeat>[0]) => Plan | undefined {
  const timeZone = useAppSelector(selectTimeZone);
  const weekStart = useAppSelector(selectWeekStart);
  return (values) => planRepeat(values, { timeZone, weekStart });
}

export function repeatRequestOf({ rule, end, exceptions }: Plan): SeriesExceptions & { repeat: Repeat } {
  if (!rule) throw new Error('Say how it repeats.');
  const { unit, every, weekdays } = rule;
  return { repeat: { unit, every, weekdays: weekdays as Repeat['weekdays'], ...end }, ...exceptions };
}

/** Remembers the starts that the last save was refused for. Each stays marked until its date is moved or skipped. */
export function useRefusedStarts(): [
  number[],
  <Saved>(plan: { dates: Occurrence[] }, saving: Promise<Saved>) => Promise<Saved>,
] {
  const [refused, setRefused] = useState<number[]>([]);
  return [
    refused,
    (plan, saving) =>
      saving.catch((failure: ApiFailure) => {
        setRefused(plan.dates.filter(({ date }) => failure.dates?.includes(date)).map(({ start }) => start));
        throw failure;
      }),
  ];
}
