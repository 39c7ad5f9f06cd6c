import { useState, type ReactNode } from 'react';
import { useAppDispatch, useAppSelector, useAppStore, useOffline } from '../../redux/hooks';
import {
  selectCanUndo,
  selectIsSettled,
  selectRecorded,
  settleVisit,
  undoSettling,
  type Settling,
} from '../../redux/money/payments/thunks';
import type { ApiFailure } from '../../types/api';
import { newId } from '../../utils/device/newId';
import { mayHaveHappened } from '../../utils/http/failures';
import { nameHow, quickHows } from '../../utils/money/howNames';
import { likelyDayPaid, readChoice, type How } from '../../utils/money/settlement';
import type { VisitAccount } from '../../utils/money/visitAccount';
import { ActionButton } from '../editing/ActionButton';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { PaymentSheet } from '../money/payments/PaymentSheet';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { IconButton } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { Text } from '../ui/Text';
import { MIN_TARGET, radius, space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

/** One tap takes what a seat is due. It asks no question, so it can be undone. */
export function SeatPayment({
  account,
  clientName,
}: {
  account: VisitAccount;
  clientName: string;
}): ReactNode {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const styles = useStyles();
  const offline = useOffline();
  const { whileSaving } = useLeaveGuard();
  const { today, timeZone } = usePracticeClock();
  const { visit } = account;
  const [tried, setTried] = useState<Settling & { undoLabel: string }>();
  const [{ busy, failure }, setState] = useState<{ busy?: boolean; failure?: ApiFailure }>({});
  const [open, setOpen] = useState(false);
  const isTaken = useAppSelector((state) => !!tried && selectIsSettled(state, tried));
  const canUndo = useAppSelector((state) => !!tried && selectCanUndo(state, tried));
  const hows = quickHows(account);

  const take = async (how: How): Promise<void> => {
    // An id is used until the server is known to have it, so a lost reply cannot double the payment.
    const ids = tried && selectRecorded(store.getState(), tried).length === 0 ? tried.ids : [newId()];
    const { settlement } = readChoice({ how, paidOn: likelyDayPaid(visit, today, timeZone) }, account);
    const settling = { ...settlement, visit, ids, undoLabel: `Undo “${nameHow(how, account)}”` };
    setTried(settling);
    setState({ busy: true });
    setState(
      await whileSaving(dispatch(settleVisit(settling))).then(
        () => ({}),
        (error: ApiFailure) => ({ failure: error }),
      ),
    );
  };
  return (
    <>
      <Row wrap gap="xs" style={styles.buttons}>
        {hows.map((how) => (
          <Touchable
            key={how}
            aria-label={`${nameHow(how, account)}: ${clientName}`}
            disabled={offline || busy}
            onPress={() => void take(how)}
            style={styles.button}
          >
            <Text variant="label" color="accent" centered>
              {nameHow(how, account)}
            </Text>
          </Touchable>
        ))}
        {hows.length > 0 && (
          <IconButton
            label={`Another amount: ${clientName}`}
            icon="more-horizontal"
            disabled={offline || busy}
            onPress={() => setOpen(true)}
          />
        )}
        {tried && canUndo && (
          <ActionButton
            label={tried.undoLabel}
            fullLabel={`${tried.undoLabel}: ${clientName}`}
            variant="plain"
            action={() => dispatch(undoSettling(tried)).then(() => setTried(undefined))}
          />
        )}
      </Row>
      <Notice urgent message={failure && !(isTaken && mayHaveHappened(failure)) && failure.message} />
      <PaymentSheet item={visit} clientName={clientName} open={open} setOpen={setOpen} />
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  buttons: { justifyContent: 'flex-end' },
  button: {
    flexGrow: 1,
    minWidth: MIN_TARGET,
    minHeight: MIN_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
}));
