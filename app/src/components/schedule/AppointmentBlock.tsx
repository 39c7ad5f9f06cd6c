import { useNavigation } from '@react-navigation/native';
import { isOpen } from '@wellness/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatTimeRange } from '../../utils/format/dates';
import type { Block } from '../../utils/schedule/dayLayout';
import { STATUS_LOOK } from '../appointments/statusLook';
import { useAppointmentNames } from '../appointments/useAppointmentNames';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { radius, space, tones, useColors } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { placeOnTimeline, POINTS_PER_MINUTE } from './timelineScale';

const MIN_HEIGHT = 22;
const TWO_LINE_HEIGHT = 44;

interface Props {
  block: Block;
  origin: number;
  timeZone: string;
  /** In a week's column there is room only for a first name. */
  narrow: boolean;
}

export function AppointmentBlock({ block, origin, timeZone, narrow }: Props): ReactNode {
  const { appointment, lane, lanes } = block;
  const navigation = useNavigation();
  const colors = useColors();
  const { clientName, serviceName } = useAppointmentNames(appointment);
  const status = STATUS_LOOK[appointment.status];
  const { ink, wash } = tones[status.tone];
  const { top, height } = placeOnTimeline(block, origin);
  const struck = appointment.status === 'cancelled' && styles.struck;
  const time = formatTimeRange(appointment, timeZone);
  return (
    <View style={[styles.slot, { top, left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%` }]}>
      <Touchable
        aria-label={`${clientName}, ${time} · ${serviceName}, ${status.label}`}
        onPress={() => navigation.navigate('Appointment', { id: appointment.id })}
        style={[
          styles.block,
          narrow && styles.narrow,
          {
            height: Math.max(height - 1, MIN_HEIGHT),
            backgroundColor: colors[wash],
            borderColor: colors[ink],
          },
        ]}
      >
        {narrow ? (
          <>
            <Text
              variant="caption"
              numberOfLines={1}
              ellipsizeMode="clip"
              allowFontScaling={false}
              style={[styles.firstName, struck]}
            >
              {clientName.split(' ')[0]}
            </Text>
            <Icon name={status.icon} color={ink} size={12} />
          </>
        ) : (
          <>
            <Row gap="xs">
              <Icon name={status.icon} color={ink} size={13} />
              <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.2} style={struck}>
                {clientName}
              </Text>
              {height < TWO_LINE_HEIGHT && (
                <Text
                  variant="small"
                  color={ink}
                  numberOfLines={1}
                  maxFontSizeMultiplier={1.2}
                  style={styles.rest}
                >
                  {time} · {serviceName}
                </Text>
              )}
            </Row>
            {height >= TWO_LINE_HEIGHT && (
              <Text variant="small" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {time} · {serviceName}
              </Text>
            )}
          </>
        )}
      </Touchable>
      {isOpen(appointment.status) && appointment.bufferMin > 0 && (
        <View
          style={[
            styles.buffer,
            { height: appointment.bufferMin * POINTS_PER_MINUTE, backgroundColor: colors[wash] },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { position: 'absolute', paddingHorizontal: 1, pointerEvents: 'box-none' },
  block: {
    borderLeftWidth: 3,
    borderRadius: radius.sm,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    overflow: 'hidden',
  },
  buffer: {
    opacity: 0.45,
    marginHorizontal: space.xs,
    borderBottomLeftRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
  },
  narrow: { borderLeftWidth: 2, paddingHorizontal: space.xxs },
  firstName: { flexShrink: 0 },
  rest: { flex: 1 },
  struck: { textDecorationLine: 'line-through' },
});
