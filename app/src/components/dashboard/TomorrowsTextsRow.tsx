import type { ReactNode } from 'react';
import type { ScheduleEntry } from '../../utils/schedule/waitingMoves';
import { formatCount } from '../../utils/format/amounts';
import { ClientToText } from '../messages/ClientToText';
import { IconDisc } from '../ui/Badges';
import { FoldedRow } from './FoldedRow';

export function TomorrowsTextsRow({ visits }: { visits: ScheduleEntry[] }): ReactNode {
  return (
    <FoldedRow
      staysOpen
      leading={<IconDisc icon="message-circle" tone="info" />}
      title="Remind for tomorrow"
      detail={`${formatCount(visits.length, 'visit')} with no reminder by email`}
    >
      {visits.map((visit) => (
        <ClientToText key={visit.id} visit={visit} news="reminder" />
      ))}
    </FoldedRow>
  );
}
