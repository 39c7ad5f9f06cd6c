import { skipToken } from '@reduxjs/toolkit/query/react';
import { dateAt, type DayRange, type IncomeReport } from '@wellness/core';
import { useEffect } from 'react';
import { api } from '../../api';
import { useAppSelector, useOffline } from '../../hooks';
import { selectTimeZone } from '../../practice/selectors';
import type { RootState } from '../../state';

const KEPT_SECONDS = 3600;
const RETRY_MS = 1000;

interface Totalled {
  report: IncomeReport;
  /** How far the device had synced when it asked. */
  cursor: string | null;
  at: number;
}

const { useIncomeQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    income: build.query<Totalled, DayRange>({
      keepUnusedDataFor: KEPT_SECONDS,
      async queryFn(range, { getState }, _options, send) {
        const { cursor } = (getState() as RootState).records;
        const { data, error } = await send({ name: 'getIncome', routeArguments: range });
        return error ? { error } : { data: { report: data as IncomeReport, cursor, at: Date.now() } };
      },
    }),
  }),
});

export interface ReportState {
  /** The latest totals of these days that the device has had. */
  totalled?: Totalled;
  /** Why they are missing, or may be out of date. */
  trouble?: 'offline' | 'failed';
}

/** The server's totals, asked for again whenever sync has brought a change or another day has begun. */
export function useIncomeReport(range: DayRange | undefined, now: number): ReportState {
  const offline = useOffline();
  const cursor = useAppSelector(({ records }) => records.cursor);
  const { currentData, error, isFetching, refetch } = useIncomeQuery(range ?? skipToken);
  const timeZone = useAppSelector(selectTimeZone);
  const failed = !!error;
  const isStale =
    !!currentData &&
    (currentData.cursor !== cursor || dateAt(currentData.at, timeZone) < dateAt(now, timeZone));
  const isDue = !!range && !offline && !isFetching && (failed || isStale);
  useEffect(() => {
    if (!isDue) return undefined;
    const timer = setTimeout(refetch, failed ? RETRY_MS : 0);
    return () => clearTimeout(timer);
  }, [isDue, failed, refetch]);
  return { totalled: currentData, trouble: offline ? 'offline' : failed ? 'failed' : undefined };
}
