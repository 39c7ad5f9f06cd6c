import { localDate, type LocalDate } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import { useEffect, useState } from 'react';
import type { TabParams, TabProps } from '../../types/navigation';

const VIEW_NAMES = ['day', 'week', 'month'] as const;
const ADDRESS_DELAY_MS = 300;

export type ViewName = (typeof VIEW_NAMES)[number];

interface Page {
  view: ViewName;
  /** Until a date is chosen, the schedule follows today past midnight. */
  date?: LocalDate;
}

function pageIn(params: TabParams['Schedule']): Page {
  return {
    view: VIEW_NAMES.find((name) => name === params?.view) ?? 'day',
    date: localDate.safeParse(params?.date).data,
  };
}

/** The Schedule's view and date. They are kept in its address, so that a reload, Back and Forward return to them. */
export function useSchedulePage({
  navigation,
  route: { params },
}: TabProps<'Schedule'>): [Page, (change: Partial<Page>) => void] {
  const [page, setPage] = useState(() => pageIn(params));
  const [written, setWritten] = useState<Page>();
  const [seen, setSeen] = useState(params);
  if (params !== seen) {
    setSeen(params);
    setWritten(undefined);
    // What this hook wrote may be a tap behind by now.
    if (!isEqual(pageIn(params), written ?? pageIn(seen))) setPage(pageIn(params));
  }
  const isInAddress = isEqual(page, pageIn(params));
  // The address follows a moment later, since changing it redraws the navigators.
  useEffect(() => {
    if (isInAddress) return undefined;
    const timer = setTimeout(() => {
      setWritten(page);
      navigation.setParams(page);
    }, ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, page, isInAddress]);
  return [page, (change) => setPage((now) => ({ ...now, ...change }))];
}
