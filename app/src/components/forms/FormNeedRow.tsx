import type { ReactNode } from 'react';
import { selectClientName } from '../../redux/appointments/selectors';
import type { FormNeed } from '../../redux/forms/needs';
import { useAppSelector } from '../../redux/hooks';
import { formatAgo } from '../../utils/format/dates';
import { useLinkTo } from '../frame/useLinkTo';
import { IconDisc } from '../ui/Badges';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useNow } from '../ui/useNow';

export function FormNeedRow({ need }: { need: FormNeed }): ReactNode {
  const linkTo = useLinkTo();
  const now = useNow();
  const { id, clientId, formName, createdAt } = need.response;
  const name = useAppSelector((state) => selectClientName(state, clientId));
  return (
    <ListRow
      leading={<IconDisc icon="clipboard" tone="info" />}
      title={`New form: ${name}`}
      detail={`${formName} · ${formatAgo(Date.parse(createdAt), now)}`}
      trailing={
        <Text variant="strong" color="accent">
          Read
        </Text>
      }
      {...linkTo('FormResponse', { id })}
    />
  );
}
