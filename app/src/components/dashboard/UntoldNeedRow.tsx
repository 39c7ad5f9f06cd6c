import type { ReactNode } from 'react';
import type { Untold } from '../../redux/messages/untold';
import { UntoldRow } from '../messages/UntoldRow';
import { IconDisc } from '../ui/Badges';
import { FoldedRow } from './FoldedRow';

/** Several clients fold into one row, so that a sick day leaves room for what else waits. */
export function UntoldNeedRow({ clients }: { clients: Untold[] }): ReactNode {
  const [first] = clients;
  if (first && clients.length === 1) return <UntoldRow untold={first} />;
  return (
    <FoldedRow
      staysOpen
      leading={<IconDisc icon="message-circle" tone="warning" />}
      title={`${clients.length} clients have not been told`}
      detail="No email has told them of a change"
    >
      {clients.map((untold) => (
        <UntoldRow key={untold.key} untold={untold} />
      ))}
    </FoldedRow>
  );
}
