import { useNavigation } from '@react-navigation/native';
import { useAppStore } from '../../redux/hooks';
import { countOf } from '../../utils/format/repeats';
import { useConfirm } from '../ui/Confirm';
import { laterCancelled } from './CancelledDates';
import type { Following } from './useScope';

/**
 * The server refuses a whole cancellation if the chosen date was cancelled elsewhere first. Its screen then reads
 * "Cancelled" all the same, so the later dates that still stand have to be pointed out.
 */
export function useWarnOfUncancelled(plan: Following): () => Promise<void> {
  const store = useAppStore();
  const confirm = useConfirm();
  const navigation = useNavigation();
  return async () => {
    const { appointments, classes } = store.getState().records;
    const standing = laterCancelled(plan)
      .flatMap(({ id }) => appointments[id] ?? classes[id] ?? [])
      .filter(({ status }) => status !== 'cancelled');
    const [next] = standing;
    if (!next) return;
    const isVisit = 'clientId' in next;
    const opensNext = await confirm({
      title: `${countOf(standing.length, isVisit ? 'visit' : 'class')} not cancelled`,
      message: 'This date had just been cancelled elsewhere, so the later ones were left as they are.',
      yes: 'Open the next one',
      no: 'Leave them',
    });
    if (opensNext) navigation.navigate(isVisit ? 'Appointment' : 'Class', { id: next.id });
  };
}
