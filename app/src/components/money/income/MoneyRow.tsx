import type { ReactNode } from 'react';
import { useAppSelector, useCacheIsRead } from '../../../redux/hooks';
import { selectHasHadVisits, selectRecordsMoney } from '../../../redux/money/income/selectors';
import { useLinkTo } from '../../frame/useLinkTo';
import { IconDisc } from '../../ui/Badges';
import { Button } from '../../ui/Button';
import { RowGroup } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';

/** It names no amount and nobody, since a client may be looking. */
export function MoneyRow(): ReactNode {
  const recordsMoney = useAppSelector(selectRecordsMoney);
  const hasHadVisits = useAppSelector(selectHasHadVisits);
  const cacheIsRead = useCacheIsRead();
  const link = useLinkTo()('Money');
  if (!recordsMoney)
    return (
      cacheIsRead &&
      hasHadVisits && <Button label="Money and visits" variant="plain" onPress={link.onPress} />
    );
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon="bar-chart-2" />}
        title="Money"
        detail="Income, balances and visits"
        {...link}
      />
    </RowGroup>
  );
}
