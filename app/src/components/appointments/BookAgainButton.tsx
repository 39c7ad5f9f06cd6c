import { useNavigation } from '@react-navigation/native';
import { dateAt, minutesAt, timeOfMinutes, type Appointment } from '@wellness/core';
import isEqual from 'lodash/isEqual';
import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectBookAgainOffers, type Offer } from '../../redux/series/bookAgain';
import { formatCount } from '../../utils/format/amounts';
import { formatMoment } from '../../utils/format/dates';
import { OnlineButton } from '../editing/OnlineButton';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

function OfferRow({ offer, onChoose }: { offer: Offer; onChoose: (start: number) => void }): ReactNode {
  const { today, timeZone } = usePracticeClock();
  const { wanted, weeksLater, start, booked } = offer;
  const row = (at: number, note: string, onPress?: () => void): ReactNode => (
    <ListRow
      title={formatMoment(at, timeZone, today)}
      detail={weeksLater ? `${formatCount(weeksLater, 'week')} later · ${note}` : note}
      onPress={onPress}
    />
  );
  if (booked) return row(Date.parse(booked.startsAt), 'Already booked');
  if (start === undefined) return row(wanted, 'Nothing free around then');
  return row(start, start === wanted ? 'Same time' : 'Nearest free time', () => onChoose(start));
}

export function BookAgainButton({ visit, clientId }: { visit: Appointment; clientId: string }): ReactNode {
  const navigation = useNavigation();
  const { now, timeZone } = usePracticeClock();
  const [open, setOpen] = useState(false);
  const offers = useAppSelector((state) => (open ? selectBookAgainOffers(state, visit, now) : []), isEqual);
  const isOffered = useAppSelector(({ records }) => records.services[visit.serviceId]?.archived === false);
  const book = (start?: number): void => {
    setOpen(false);
    navigation.navigate('NewAppointment', {
      clientId,
      ...(isOffered && { serviceId: visit.serviceId, like: visit.id }),
      ...(start && { date: dateAt(start, timeZone), time: timeOfMinutes(minutesAt(start, timeZone)) }),
    });
  };
  return (
    <>
      <OnlineButton
        label="Book again"
        icon="repeat"
        variant="soft"
        onPress={() => (isOffered ? setOpen(true) : book())}
      />
      <Sheet title="Book again" open={open} onClose={() => setOpen(false)}>
        <RowGroup>
          {offers.map((offer) => (
            <OfferRow key={offer.wanted} offer={offer} onChoose={book} />
          ))}
        </RowGroup>
        <Button label="Another time" variant="soft" onPress={() => book()} />
      </Sheet>
    </>
  );
}
