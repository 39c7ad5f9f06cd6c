import { useNavigation } from '@react-navigation/native';
import type { Appointment } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatMoment } from '../../utils/format/dates';
import { RequestActions } from '../appointments/RequestActions';
import { STATUS_LOOK } from '../appointments/statusLook';
import { useAppointmentNames } from '../appointments/useAppointmentNames';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { ActionRow } from '../ui/ActionRow';
import { IconDisc } from '../ui/Badges';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MIN_TARGET, radius, space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { RemoveSeatButton } from './RemoveSeatButton';

interface Props {
  seat: Appointment;
  classId: string;
  /** Given once the class has started. Nothing is saved until the register is marked. */
  absence?: { absent: boolean; toggle: () => void };
}

export function SeatRow({ seat, classId, absence }: Props): ReactNode {
  const navigation = useNavigation();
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
  return (
    <ActionRow
      leading={!(isConfirmed && absence) && <IconDisc icon={icon} tone={tone} />}
      title={clientName}
      detail={isConfirmed && absence?.absent ? 'To be marked a no-show' : describe()}
      onPress={() => navigation.navigate('Appointment', { id: seat.id })}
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
      {seat.status === 'requested' && (
        <Column grow>
          <RequestActions appointment={seat} />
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
