import type { Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { formatMoney } from '../../utils/format/amounts';
import { describeBalance } from '../../utils/format/balances';
import { formatMoment } from '../../utils/format/dates';
import { standingOf } from '../../utils/money/standing';
import { dueOf, type VisitAccount } from '../../utils/money/visitAccount';
import { RequestActions } from '../appointments/RequestActions';
import { useIsNewClient } from '../appointments/RequestContext';
import { STATUS_LOOK } from '../appointments/statusLook';
import { useAppointmentNames } from '../appointments/useAppointmentNames';
import { ClientAlert } from '../clients/ClientAlert';
import { FormWarnings, useFormWarnings } from '../forms/FormWarnings';
import { useLinkTo } from '../frame/useLinkTo';
import { useAccount } from '../money/payments/useAccount';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MIN_TARGET, radius, space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { RemoveSeatButton } from './RemoveSeatButton';
import { SeatPayment } from './SeatPayment';

interface Props {
  seat: Appointment;
  classId: string;
  /** Given once the class has started. Nothing is saved until the register is marked. */
  absence?: { absent: boolean; toggle: () => void };
  takingPayments?: boolean;
}

/** What a teacher at the door needs to know before taking anything. */
function describeAtTheDoor(account: VisitAccount, isAbsent: boolean): (string | false)[] {
  const { visit, packs, otherOwedMinor } = account;
  const { currency } = visit;
  const isNew = !standingOf(account);
  return [
    isNew && !isAbsent && dueOf(account) > 0 && `${formatMoney(dueOf(account), currency)} to pay`,
    isNew && !!packs[0] && `Pack has ${packs[0].visitsLeft} left`,
    (isNew ? otherOwedMinor !== 0 : otherOwedMinor > 0) &&
      `${describeBalance({ currency, owedMinor: otherOwedMinor })} from before`,
  ];
}

export function SeatRow({ seat, classId, absence, takingPayments }: Props): ReactNode {
  const linkTo = useLinkTo();
  const styles = useStyles();
  const { today, timeZone } = usePracticeClock();
  const { clientName } = useAppointmentNames(seat);
  const { label, icon, tone } = STATUS_LOOK[seat.status];
  const moment = (instant: string): string => formatMoment(Date.parse(instant), timeZone, today);
  const describe = (): string => {
    if (seat.movedFrom)
      return seat.classId === classId
        ? `Asks to move here from ${moment(seat.movedFrom)}`
        : `Asks to move to ${moment(seat.startsAt)}`;
    return seat.status === 'completed' ? 'Attended' : label;
  };
  const isConfirmed = seat.status === 'confirmed';
  const isRequest = seat.status === 'requested';
  const client = useAppSelector((state) => state.records.clients[seat.clientId ?? '']);
  const account = useAccount(seat);
  const takesPayment = takingPayments && !!client && !isRequest;
  const showsAlert = !!client?.alert && seat.status !== 'cancelled';
  const formWarnings = useFormWarnings(seat);
  const isNewClient = useIsNewClient(isRequest ? seat.clientId : null);
  const details = [
    // Beside the money, the usual status would only take up room.
    isConfirmed && absence?.absent ? 'To be marked a no-show' : !(isConfirmed && takesPayment) && describe(),
    isNewClient && 'New client',
    standingOf(account)?.label,
    ...(takesPayment ? describeAtTheDoor(account, seat.status === 'no_show' || !!absence?.absent) : []),
  ];
  return (
    <ActionRow
      leading={!(isConfirmed && absence) && <IconDisc icon={icon} tone={tone} />}
      title={clientName}
      detail={details.filter(Boolean).join(' · ')}
      {...linkTo('Appointment', { id: seat.id })}
      beside={
        isConfirmed && (
          <Row gap="xxs">
            {absence && (
              <Touchable
                role="checkbox"
                aria-label={`No-show: ${clientName}`}
                aria-checked={absence.absent}
                onPress={absence.toggle}
                style={[styles.absence, absence.absent && styles.absent]}
              >
                <Text variant="label" color={absence.absent ? 'danger' : 'muted'}>
                  No-show
                </Text>
              </Touchable>
            )}
            <RemoveSeatButton seat={seat} />
          </Row>
        )
      }
    >
      {(showsAlert || formWarnings.length > 0 || isRequest || takesPayment) && (
        <Column grow gap="sm">
          {showsAlert && <ClientAlert client={client} />}
          <FormWarnings warnings={formWarnings} />
          {isRequest && <RequestActions appointment={seat} />}
          {takesPayment && <SeatPayment account={account} clientName={clientName} />}
        </Column>
      )}
    </ActionRow>
  );
}

const useStyles = themedStyles((colors) => ({
  absence: {
    flexShrink: 1,
    minHeight: MIN_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
  },
  absent: { backgroundColor: colors.dangerSoft, borderColor: colors.danger },
}));
