import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { IconDisc } from '../ui/Badges';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function SeatLink({ classId, serviceName }: { classId: string; serviceName: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon="users" />}
        title="Open the class"
        detail={`This is one place in ${serviceName}`}
        onPress={() => navigation.navigate('Class', { id: classId })}
      />
    </RowGroup>
  );
}
