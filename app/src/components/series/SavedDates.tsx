import { dateAt } from '@wellness/core';
import type { ReactNode } from 'react';
import { selectClientName } from '../../redux/appointments/selectors';
import { useAppSelector } from '../../redux/hooks';
import type { Member } from '../../redux/series/members';
import { formatMoney } from '../../utils/format/amounts';
import { formatFullDay, formatTimeRange } from '../../utils/format/dates';
import { countOf } from '../../utils/format/repeats';
import { ActionButton } from '../editing/ActionButton';
import { StackScreen } from '../frame/screens';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { RowGroup, Section } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

interface Props {
  saved: Member[];
  message?: string;
  onDone: () => Promise<unknown>;
}

const AFTER_NO_ANSWER =
  'A save got no answer, but these dates are saved. Check them: anything you changed after that save may be missing.';

/** Takes a form's place when it is not known which of its tries was stored, and shows what was. */
export function SavedDates({ saved, message = AFTER_NO_ANSWER, onDone }: Props): ReactNode {
  const { timeZone } = usePracticeClock();
  const [first] = saved;
  const clientName = useAppSelector(
    (state) => first && 'clientId' in first && selectClientName(state, first.clientId),
  );
  const termsOf = (each: Member): string =>
    'clientId' in each ? formatMoney(each.priceMinor, each.currency) : `${each.capacity} places`;
  return (
    <StackScreen title="Saved" footer={<ActionButton label="Done" action={onDone} worksOffline />}>
      <Notice tone="info" icon="info" message={message} />
      {first && (
        <Section
          title={[countOf(saved.length, clientName ? 'visit' : 'class'), clientName, first.serviceName]
            .filter(Boolean)
            .join(' · ')}
        >
          <RowGroup>
            {saved.map((each) => (
              <ListRow
                key={each.id}
                title={formatFullDay(dateAt(Date.parse(each.startsAt), timeZone))}
                detail={`${formatTimeRange(each, timeZone)} · ${termsOf(each)}`}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </StackScreen>
  );
}
