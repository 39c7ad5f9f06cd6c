import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectPractitioner } from '../../redux/practice/selectors';
import { signOut } from '../../redux/session/thunks';
import { TabScreen } from '../navigation/screens';
import { Avatar, IconDisc } from '../ui/Badges';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const practitioner = useAppSelector(selectPractitioner);
  if (!practitioner) return null;
  return (
    <TabScreen title="Settings">
      <RowGroup>
        <ListRow
          leading={<Avatar name={practitioner.displayName} />}
          title={practitioner.displayName}
          detail={practitioner.email}
        />
        <ListRow
          leading={<IconDisc icon="clock" size={40} />}
          title="Weekly hours"
          detail="When you can be booked"
          onPress={() => navigation.navigate('WeeklyHours')}
        />
      </RowGroup>
      <Button label="Sign out" icon="log-out" variant="soft" onPress={() => dispatch(signOut())} />
    </TabScreen>
  );
}
