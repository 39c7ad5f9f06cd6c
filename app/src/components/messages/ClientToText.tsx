import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { TextNews } from '../../redux/messages/texts';
import { formatMoment } from '../../utils/format/dates';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { ActionRow } from '../ui/ActionRow';
import { TextButton } from './TextButton';

/** A row for a client whom no mail reaches. */
export function ClientToText(news: TextNews): ReactNode {
  const navigation = useNavigation();
  const { today, timeZone } = usePracticeClock();
  const { id, clientId, startsAt } = news.visit;
  const name = useAppSelector((state) => selectClientName(state, clientId));
  const hasPhone = useAppSelector((state) => !!state.records.clients[clientId ?? '']?.phone);
  return (
    <ActionRow
      title={name}
      detail={`${formatMoment(Date.parse(startsAt), timeZone, today)}${hasPhone ? '' : ' · No phone on record'}`}
      onPress={() => navigation.navigate('Appointment', { id })}
      beside={<TextButton {...news} />}
    />
  );
}
