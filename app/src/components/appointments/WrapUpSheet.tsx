import type { Appointment } from '@wellness/core';
import { useEffect, type ReactNode } from 'react';
import { useAppSelector, useOffline } from '../../redux/hooks';
import { selectWhyNoMail } from '../../redux/messages/reach';
import type { Part } from '../../redux/wrapUp/thunks';
import type { ApiFailure } from '../../types/api';
import { formatMoment } from '../../utils/format/dates';
import { describePayment } from '../../utils/format/payments';
import { inOwnFormat } from '../../utils/format/refusals';
import { mayHaveHappened } from '../../utils/http/failures';
import { standingOf } from '../../utils/money/standing';
import { OnlineButton } from '../editing/OnlineButton';
import { PaymentChoiceFields } from '../money/payments/PaymentChoiceFields';
import { NoteDraftFields } from '../notes/NoteDraftFields';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { asRebooked, RebookFields } from './RebookFields';
import { useAppointmentNames } from './useAppointmentNames';
import { useDescribeAppointment } from './useDescribeAppointment';
import { useWrapUp, type WrapUpState } from './useWrapUp';

const FAILED: Record<Part, { name: string; refused: string }> = {
  note: { name: 'The note', refused: 'The note was not added, and is still here' },
  status: { name: 'Completing the visit', refused: 'The visit was not completed' },
  payment: { name: 'The payment', refused: 'The payment was not recorded' },
  booking: { name: 'The next visit', refused: 'The next visit was not booked' },
};

function describeFailure(part: Part, failure: ApiFailure, { done, payment }: WrapUpState): string {
  if (part === 'status' && failure.code === 'version_conflict')
    return 'This visit changed on another device, so nothing was paid or booked from here. Check it before you go on.';
  const why = inOwnFormat(failure).message;
  const isUnsure = done[part] || mayHaveHappened(failure) || (part === 'payment' && payment.isLocked);
  return `${FAILED[part][isUnsure ? 'name' : 'refused']}: ${why}`;
}

interface PartsProps {
  visit: Appointment;
  wrapUp: WrapUpState;
}

/** The parts that stand, and those that failed. */
function Outcome({ visit, wrapUp }: PartsProps): ReactNode {
  const { today, timeZone } = usePracticeClock();
  const { done, failures, payment, rebooking } = wrapUp;
  const standing = [
    done.status && 'The visit is completed.',
    done.note && 'The note is added.',
    ...payment.recorded.map((each) => `Recorded: ${describePayment(each, visit.currency)}.`),
    done.payment && payment.recorded.length === 0 && `${standingOf(payment.account)?.label ?? 'No charge'}.`,
    rebooking.booked && `Booked: ${formatMoment(Date.parse(rebooking.booked.startsAt), timeZone, today)}.`,
  ];
  return (
    <>
      <Notice tone="accent" icon="check" message={standing.filter(Boolean).join('\n')} />
      {!wrapUp.busy &&
        Object.entries(failures).map(([part, failure]) => (
          <Notice key={part} urgent message={describeFailure(part as Part, failure, wrapUp)} />
        ))}
    </>
  );
}

/** Says all that the button does, since a usual choice may have scrolled out of sight. */
function Footer({ visit, wrapUp, onDone }: PartsProps & { onDone: () => void }): ReactNode {
  const { now, today, timeZone } = usePracticeClock();
  const offline = useOffline();
  const { payment, rebooking, complaint, busy } = wrapUp;
  const { request } = rebooking;
  const isMailed = useAppSelector(
    (state) => !!request?.notifyClient && !selectWhyNoMail(state, asRebooked(visit, request.start), now),
  );
  if (busy) return <Button label="Saving" busy onPress={wrapUp.submit} />;
  if (!wrapUp.hasWork) return <Button label="Done" onPress={onDone} />;
  const summary = [
    !payment.isLocked && payment.read.summary,
    ...payment.unrecorded.map((each) => `${describePayment(each, visit.currency)} is still to be recorded.`),
    request &&
      !rebooking.error &&
      `Books ${rebooking.insteadOf ? 'the nearest free time, ' : ''}${formatMoment(request.start, timeZone, today)}${isMailed ? ', and emails the client' : ''}.`,
    !wrapUp.done.status && 'Completing cannot be undone.',
    offline && 'This needs a connection. What you typed is kept.',
  ];
  return (
    <>
      <Notice message={complaint} />
      {!complaint && (
        <Text variant="small" color="muted" centered>
          {summary.filter(Boolean).join(' ')}
        </Text>
      )}
      <OnlineButton
        label={wrapUp.done.status ? 'Save the rest' : 'Complete visit'}
        icon="check-circle"
        onPress={wrapUp.submit}
      />
    </>
  );
}

interface Props {
  visit: Appointment;
  open: boolean;
  /** True while this sheet is open behind another visit's. */
  waiting: boolean;
  /** It also opens itself, to say what failed after it was closed. */
  setOpen: (open: boolean) => void;
  onFinished: () => void;
}

export function WrapUpSheet({ visit, open, waiting, setOpen, onFinished }: Props): ReactNode {
  const describe = useDescribeAppointment();
  const { today, timeZone } = usePracticeClock();
  const { clientName, serviceName } = useAppointmentNames(visit);
  const wrapUp = useWrapUp(visit, (isFinished) => (isFinished ? onFinished() : setOpen(true)));
  const { payment, rebooking, done, isResumed, busy } = wrapUp;
  const isOff = visit.status !== 'confirmed' && !done.status;
  const close = (): void => setOpen(false);
  // No button can open it again.
  const isAbandoned = !open && !busy && visit.status !== 'confirmed';
  useEffect(() => void (isAbandoned && onFinished()), [isAbandoned, onFinished]);
  if (isOff)
    return (
      <Sheet title="Finish this visit" open={open && !waiting} onClose={close}>
        <Notice tone="warning" message={`This changed on another device: ${describe(visit)}.`} />
        <Button label="Done" onPress={onFinished} />
      </Sheet>
    );
  return (
    <Sheet
      title="Finish this visit"
      open={open && !waiting}
      onClose={close}
      footer={<Footer visit={visit} wrapUp={wrapUp} onDone={onFinished} />}
    >
      <Text color="muted">
        {clientName} · {serviceName} · {formatMoment(Date.parse(visit.startsAt), timeZone, today)}
      </Text>
      {isResumed || busy ? (
        <Outcome visit={visit} wrapUp={wrapUp} />
      ) : (
        <Notice tone="warning" message={done.status && 'This visit is completed already.'} />
      )}
      {/* Whatever was typed during a save would not be part of it. */}
      {!!visit.clientId && !busy && (
        <>
          {!done.note && (
            <NoteDraftFields label="Note" subject={{ clientId: visit.clientId, appointmentId: visit.id }} />
          )}
          {!payment.isLocked && <PaymentChoiceFields {...payment} showErrors={wrapUp.showErrors} />}
          {!done.booking && <RebookFields visit={visit} rebooking={rebooking} />}
        </>
      )}
    </Sheet>
  );
}
