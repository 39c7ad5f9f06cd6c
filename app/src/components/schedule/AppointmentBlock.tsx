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
import { POINTS_PER_MINUTE, placeOnTimeline } from './timelineScale';

const MIN_HEIGHT = 22;
const TWO_LINE_HEIGHT = 44;

export function AppointmentBlock({
  block,
  origin,
  timeZone,
}: {
  block: Block;
  origin: number;
  timeZone: string;
}): ReactNode {
  const { appointment, lane, lanes } = block;
  const navigation = useNavigation();
  const colors = useColors();
  const { clientName, serviceName } = useAppointmentNames(appointment);
  const status = STATUS_LOOK[appointment.status];
  const { ink, wash } = tones[status.tone];
  const { top, height } = placeOnTimeline(block, origin);
  const time = formatTimeRange(appointment, timeZone);
  return (
    <View style={[styles.slot, { top, left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%` }]}>
      <Touchable
        aria-label={`${time}, ${clientName}, ${serviceName}, ${status.label}`}
        onPress={() => navigation.navigate('Appointment', { id: appointment.id })}
        style={[
          styles.block,
          {
            height: Math.max(height - 1, MIN_HEIGHT),
            backgroundColor: colors[wash],
            borderColor: colors[ink],
          },
        ]}
      >
        <Row gap="xs">
          <Icon name={status.icon} color={ink} size={13} />
          <Text
            variant="label"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={appointment.status === 'cancelled' && styles.struck}
          >
            {clientName}
          </Text>
        </Row>
        {height >= TWO_LINE_HEIGHT && (
          <Text variant="small" color={ink} numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {time} · {serviceName}
          </Text>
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
  slot: { position: 'absolute', paddingHorizontal: space.xxs, pointerEvents: 'box-none' },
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
  struck: { textDecorationLine: 'line-through' },
});
