import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useAppSelector, useCacheIsRead } from '../../../redux/hooks';
import { selectHasHadVisits, selectRecordsMoney } from '../../../redux/money/income/selectors';
import { IconDisc } from '../../ui/Badges';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** It names no amount and nobody, since a client may be looking. */
export function MoneyRow(): ReactNode {
  const navigation = useNavigation();
  const recordsMoney = useAppSelector(selectRecordsMoney);
  const hasHadVisits = useAppSelector(selectHasHadVisits);
  const cacheIsRead = useCacheIsRead();
  const open = (): void => navigation.navigate('Money');
  if (!recordsMoney)
    return cacheIsRead && hasHadVisits && <Button label="Money and visits" variant="plain" onPress={open} />;
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon="bar-chart-2" />}
        title="Money"
        detail="Income, balances and visits"
        onPress={open}
      />
    </RowGroup>
  );
}
