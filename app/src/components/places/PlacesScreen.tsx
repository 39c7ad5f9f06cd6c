import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectPlaces } from '../../redux/places/selectors';
import type { ScreenProps } from '../../types/navigation';
import { OnlineButton } from '../editing/OnlineButton';
import { AddButton } from '../frame/AddButton';
import { StackScreen } from '../frame/screens';
import { useLinkTo } from '../frame/useLinkTo';
import { IconDisc } from '../ui/Badges';
import { RowGroup } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListRow } from '../ui/ListRow';
import { describePlace } from './describePlace';

export function PlacesScreen({ navigation }: ScreenProps<'Places'>): ReactNode {
  const linkTo = useLinkTo();
  const places = useAppSelector(selectPlaces);
  return (
    <StackScreen
      title="Places"
      actions={<AddButton label="New place" onPress={() => navigation.navigate('NewPlace')} />}
    >
      {places.length === 0 ? (
        <EmptyState
          icon="map-pin"
          title="Where do you see clients?"
          message="Add an address or a video link. Clients find it on your page and in their emails."
        >
          <OnlineButton label="Add place" icon="plus" onPress={() => navigation.navigate('NewPlace')} />
        </EmptyState>
      ) : (
        <RowGroup>
          {places.map((place) => (
            <ListRow
              key={place.id}
              leading={<IconDisc icon={place.videoUrl ? 'video' : 'map-pin'} />}
              title={place.name}
              detail={describePlace(place)}
              {...linkTo('EditPlace', { id: place.id })}
            />
          ))}
        </RowGroup>
      )}
    </StackScreen>
  );
}
