import type { ReactNode } from 'react';
import { useLinkTo } from '../frame/useLinkTo';
import { IconDisc } from '../ui/Badges';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function SeatLink({ classId, serviceName }: { classId: string; serviceName: string }): ReactNode {
  const linkTo = useLinkTo();
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon="users" />}
        title="Open the class"
        detail={`This is one place in ${serviceName}`}
        {...linkTo('Class', { id: classId })}
      />
    </RowGroup>
  );
}
