import { dateAt, isoOf, type Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectUnmarkedVisitAt } from '../../redux/clients/selectors';
import { useAppSelector } from '../../redux/hooks';
import { formatRelativeDay } from '../../utils/format/dates';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Avatar } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';
import { ClientAlertLine } from './ClientAlert';

interface Props {
  client: Client;
  detail?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  href?: string;
  isOpen?: boolean;
}

export function ClientRow({ client, detail, ...row }: Props): ReactNode {
  return (
    <ListRow
      leading={<Avatar name={client.fullName} />}
      title={client.fullName}
      detail={[client.archived && 'Archived', detail ?? client.phone ?? client.email]
        .filter(Boolean)
        .join(' · ')}
      extra={<ClientAlertLine client={client} />}
      {...row}
    />
  );
}

export function LastVisitRow({ client, ...row }: Omit<Props, 'detail'>): ReactNode {
  const { now, today, timeZone } = usePracticeClock();
  const unmarkedAt = useAppSelector((state) => selectUnmarkedVisitAt(state, client, isoOf(now)));
  const dayOf = (at: string): string => formatRelativeDay(dateAt(Date.parse(at), timeZone), today);
  const visits = [
    client.lastVisitAt && `Last visit: ${dayOf(client.lastVisitAt)}`,
    unmarkedAt && `Visit not marked: ${dayOf(unmarkedAt)}`,
  ];
  // An unmarked visit may be older than what the device holds, so it cannot say that there was none.
  const detail = visits.filter(Boolean).join(' · ') || 'No completed visits';
  return <ClientRow client={client} detail={detail} {...row} />;
}
