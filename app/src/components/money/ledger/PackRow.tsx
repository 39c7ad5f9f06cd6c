import { owedForPack, type Pack } from '@wellness/core';
import type { ReactNode } from 'react';
import { describeBalance } from '../../../utils/format/balances';
import { describeVisitsLeft, isUsable } from '../../../utils/format/packs';
import { nameOfPack } from '../../../utils/format/payments';
import { useLinkTo } from '../../frame/useLinkTo';
import { usePracticeClock } from '../../timePickers/usePracticeClock';
import { IconDisc } from '../../ui/Badges';
import { ListRow } from '../../ui/ListRow';

export function PackRow({ pack }: { pack: Pack }): ReactNode {
  const linkTo = useLinkTo();
  const { today } = usePracticeClock();
  const owedMinor = owedForPack(pack);
  const details = [
    describeVisitsLeft(pack, today),
    owedMinor !== 0 && describeBalance({ ...pack, owedMinor }),
  ];
  return (
    <ListRow
      leading={<IconDisc icon="layers" tone={isUsable(pack, today) ? 'accent' : 'neutral'} />}
      title={nameOfPack(pack)}
      detail={details.filter(Boolean).join(' · ')}
      {...linkTo('Pack', { id: pack.id })}
    />
  );
}
