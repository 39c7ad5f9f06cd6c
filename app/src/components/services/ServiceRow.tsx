import { useNavigation } from '@react-navigation/native';
import { isoOf, type Service } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectCurrency } from '../../redux/practice/selectors';
import { selectHasUpcomingClass } from '../../redux/services/selectors';
import { OnlineButton } from '../editing/OnlineButton';
import { useLinkTo } from '../frame/useLinkTo';
import { ActionRow } from '../ui/ActionRow';
import { useNow } from '../ui/useNow';
import { describeService } from './describeService';
import { ServiceMark } from './ServiceMark';

export function ServiceRow({ service }: { service: Service }): ReactNode {
  const navigation = useNavigation();
  const linkTo = useLinkTo();
  const nowIso = isoOf(useNow());
  const currency = useAppSelector(selectCurrency);
  const { id, name, capacity, hours, archived, bookableOnline } = service;
  const schedulable = !!capacity && !archived;
  const unscheduled = useAppSelector((state) => schedulable && !selectHasUpcomingClass(state, id, nowIso));
  const details = [
    capacity && `Class of ${capacity}`,
    describeService(service, currency),
    !capacity && hours && 'Own hours',
    bookableOnline && !archived && 'Online',
  ];
  return (
    <ActionRow
      leading={<ServiceMark color={service.color} />}
      title={name}
      detail={
        details.filter(Boolean).join(' · ') +
        (unscheduled ? '\nNobody can book it until a class is scheduled.' : '')
      }
      {...linkTo('EditService', { id })}
    >
      {schedulable && (
        <OnlineButton
          label="Schedule a class"
          fullLabel={`Schedule a class: ${name}`}
          icon="calendar"
          variant={unscheduled ? 'primary' : 'plain'}
          onPress={() => navigation.navigate('NewClass', { serviceId: id })}
        />
      )}
    </ActionRow>
  );
}
