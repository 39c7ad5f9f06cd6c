import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrency } from '../../redux/practice/selectors';
import { selectServices } from '../../redux/services/selectors';
import { TabScreen } from '../navigation/screens';
import { IconButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { describeService } from './describeService';
import { FirstServicePrompt } from './FirstServicePrompt';

export function ServicesScreen(): ReactNode {
  const navigation = useNavigation();
  const services = useAppSelector(selectServices);
  const currency = useAppSelector(selectCurrency);
  return (
    <TabScreen
      title="Services"
      actions={
        <IconButton
          label="New service"
          icon="plus"
          variant="primary"
          onPress={() => navigation.navigate('NewService')}
        />
      }
    >
      {services.length === 0 ? (
        <FirstServicePrompt />
      ) : (
        <RowGroup>
          {services.map((service) => (
            <ListRow
              key={service.id}
              title={service.name}
              detail={describeService(service, currency)}
              onPress={() => navigation.navigate('EditService', { id: service.id })}
            />
          ))}
        </RowGroup>
      )}
    </TabScreen>
  );
}
