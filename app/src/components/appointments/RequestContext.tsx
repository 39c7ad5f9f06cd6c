import { dateAt, isoOf, MINUTE_MS, type Appointment, type Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectIsNewClient } from '../../redux/appointments/selectors';
import { selectCaptionOf } from '../../redux/classes/captions';
import { selectEntriesByDay } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { formatCount, formatDuration } from '../../utils/format/amounts';
import { formatTimeRange } from '../../utils/format/dates';
import type { DayEntry } from '../../utils/schedule/classEntries';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Pill } from '../ui/Badges';
import { Card } from '../ui/Card';
import { Detail } from '../ui/Detail';
import { Text } from '../ui/Text';
import { useNow } from '../ui/useNow';

export function useIsNewClient(clientId: string | null): boolean {
  const nowIso = isoOf(useNow());
  return useAppSelector((state) => !!clientId && selectIsNewClient(state, clientId, nowIso));
}

/** How well the practitioner knows whoever is asking. */
export function AcquaintancePills({ client }: { client: Client }): ReactNode {
  const { id, visitCount, noShowCount } = client;
  return (
    <>
      {useIsNewClient(id) && <Pill label="New client" icon="user-plus" tone="info" />}
      {visitCount > 0 && <Pill label={formatCount(visitCount, 'past visit')} icon="user" tone="neutral" />}
      {noShowCount > 0 && <Pill label={formatCount(noShowCount, 'no-show')} icon="user-x" tone="neutral" />}
    </>
  );
}

function describeGap(earlier: DayEntry, later: DayEntry): string {
  const minutes = (Date.parse(later.startsAt) - Date.parse(earlier.endsAt)) / MINUTE_MS;
  return minutes > 0 ? `${formatDuration(minutes)} gap` : 'no gap';
}

/** What comes before and after a request on its day. A move's own old time does not count. */
export function Neighbours({ request }: { request: Appointment }): ReactNode {
  const { timeZone } = usePracticeClock();
  const captionOf = useAppSelector(selectCaptionOf);
  const day = useAppSelector(selectEntriesByDay).get(dateAt(Date.parse(request.startsAt), timeZone)) ?? [];
  const others = day.filter(({ id, status }) => id !== request.id && status !== 'cancelled');
  const before = others.findLast(({ startsAt }) => startsAt < request.startsAt);
  const after = others.find(({ startsAt }) => startsAt >= request.startsAt);
  if (!before && !after) return <Text color="muted">Nothing else is booked that day.</Text>;
  const describe = (entry: DayEntry): string => {
    const { title, place } = captionOf(entry);
    return [formatTimeRange(entry, timeZone), title, place, entry.status === 'requested' && 'Also a request']
      .filter(Boolean)
      .join(' · ');
  };
  return (
    <Card>
      <Detail
        label={before ? `Before · ${describeGap(before, request)}` : 'Before'}
        value={before ? describe(before) : 'Nothing that day'}
      />
      <Detail
        label={after ? `After · ${describeGap(request, after)}` : 'After'}
        value={after ? describe(after) : 'Nothing that day'}
      />
    </Card>
  );
}
