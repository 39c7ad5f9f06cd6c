import type { ApiFailure } from '../../types/api';
import { inOwnFormat } from '../../utils/format/refusals';
import { useConfirm } from '../ui/Confirm';

type Save<Saved> = (overrideAvailability: boolean) => Promise<Saved>;

/** Saves within the working hours, or else asks first. A seat has no hours to override, so it is never asked about. */
export function useOverride(
  verb: 'Book' | 'Schedule',
): <Saved>(save: Save<Saved>, isSeat?: boolean) => Promise<Saved> {
  const confirm = useConfirm();
  return (save, isSeat) =>
    save(false).catch(async (failure: ApiFailure) => {
      const overridden =
        failure.code === 'outside_availability' &&
        !isSeat &&
        (await confirm({
          title: `${verb} ${(failure.dates?.length ?? 1) > 1 ? 'these times' : 'this time'} anyway?`,
          message: inOwnFormat(failure).message,
          yes: `${verb} anyway`,
        }));
      if (!overridden) throw failure;
      return save(true);
    });
}
