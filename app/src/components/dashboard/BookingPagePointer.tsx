import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { selectHasYetToGoOnline } from '../../redux/attention/selectors';
import { useAppSelector } from '../../redux/hooks';
import { IconDisc } from '../ui/Badges';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function BookingPagePointer(): ReactNode {
  const navigation = useNavigation();
  if (!useAppSelector(selectHasYetToGoOnline)) return null;
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon="link" tone="neutral" />}
        title="Let clients book themselves"
        detail="You have a booking page, with a link and a QR code."
        onPress={() => navigation.navigate('OnlineBooking')}
      />
    </RowGroup>
  );
}
