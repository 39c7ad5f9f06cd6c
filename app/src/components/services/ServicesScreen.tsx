import { useNavigation } from '@react-navigation/native';
import { foldText, type Service } from '@wellness/core';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectServices } from '../../redux/services/selectors';
import { sortedBy } from '../../utils/sortedBy';
import { AddButton } from '../frame/AddButton';
import { TabScreen } from '../frame/screens';
import { useLinkTo } from '../frame/useLinkTo';
import { IconDisc } from '../ui/Badges';
import { RowGroup, Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { FirstServicePrompt } from './FirstServicePrompt';
import { ServiceRow } from './ServiceRow';

function ServiceGroup({ title, services }: { title?: string | null; services: Service[] }): ReactNode {
  const rows = (
    <RowGroup>
      {services.map((service) => (
        <ServiceRow key={service.id} service={service} />
      ))}
    </RowGroup>
  );
  return title ? <Section title={title}>{rows}</Section> : rows;
}

export function ServicesScreen(): ReactNode {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const [archived, active] = partition(useAppSelector(selectServices), (service) => service.archived);
  const categories = sortedBy(
    Object.entries(groupBy(active, ({ category }) => foldText(category ?? ''))),
    ([key]) => key,
  );
  return (
    <TabScreen
      title="Services"
      actions={<AddButton label="New service" onPress={() => navigation.navigate('NewService')} />}
    >
      {active.length === 0 && <FirstServicePrompt />}
      {categories.map(([key, services]) => (
        <ServiceGroup key={key} title={services[0]?.category} services={services} />
      ))}
      {active.length > 0 && (
        <RowGroup>
          <ListRow
            leading={<IconDisc icon="link" />}
            title="Your booking page"
            detail={
              active.some(({ bookableOnline }) => bookableOnline)
                ? 'Share its link or QR code'
                : 'Let clients book these themselves'
            }
            {...linkTo('OnlineBooking')}
          />
        </RowGroup>
      )}
      {archived.length > 0 && <ServiceGroup title="Archived" services={archived} />}
    </TabScreen>
  );
}
