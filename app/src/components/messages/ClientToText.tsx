import type { ReactNode } from 'react';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { TextNews } from '../../redux/messages/texts';
import { formatMoment } from '../../utils/format/dates';
import { useLinkTo } from '../frame/useLinkTo';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { ActionRow } from '../ui/ActionRow';
import { TextButton } from './TextButton';

/** A row for a client whom no mail reaches. */
export function ClientToText(news: TextNews): ReactNode {
  const linkTo = useLinkTo();
  const { today, timeZone } = usePracticeClock();
  const { id, clientId, startsAt } = news.visit;
  const name = useAppSelector((state) => selectClientName(state, clientId));
  const hasPhone = useAppSelector((state) => !!state.records.clients[clientId ?? '']?.phone);
  return (
    <ActionRow
      title={name}
      detail={`${formatMoment(Date.parse(startsAt), timeZone, today)}${hasPhone ? '' : ' · No phone on record'}`}
      {...linkTo('Appointment', { id })}
      beside={<TextButton {...news} />}
    />
  );
}
