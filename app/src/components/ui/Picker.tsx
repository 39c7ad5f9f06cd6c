import { minutesOfTime, timeOfMinutes } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import DateTimePickerModal from 'react-native-modal-datetime-picker';
import type { PickerProps } from '../../types/picker';
import { deviceLocale } from '../../utils/device/locale';
import { formatDate, formatMinutes } from '../../utils/format/dates';
import { IconButton } from './Button';
import { useInputStyles } from './Field';
import { Icon } from './Icon';
import { ROTATING } from './Modal';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The system picker works in the device's zone, so only wall-clock fields go in and come out. Noon, and a
// day in January, keep clear of that zone's clock changes.
const MODES = {
  date: {
    icon: 'calendar',
    describe: formatDate,
    toDate: (date: string) => new Date(`${date}T12:00`),
    fromDate: (picked: Date) =>
      [picked.getFullYear(), picked.getMonth() + 1, picked.getDate()]
        .map((part) => String(part).padStart(2, '0'))
        .join('-'),
  },
  time: {
    icon: 'clock',
    describe: (time: string) => formatMinutes(minutesOfTime(time)),
    toDate: (time: string) => new Date(`2024-01-15T${time}`),
    fromDate: (picked: Date) => timeOfMinutes(picked.getHours() * 60 + picked.getMinutes()),
  },
} as const;

export function Picker({ mode, label, value, onChange, compact, invalid }: PickerProps): ReactNode {
  const styles = useInputStyles();
  const [shown, setShown] = useState<Date>();
  const { icon, describe, toDate, fromDate } = MODES[mode];
  const open = (): void => setShown(value ? toDate(value) : new Date());
  const text = value ? describe(value) : 'Choose…';
  return (
    <>
      {compact ? (
        <IconButton label={label} icon={icon} onPress={open} />
      ) : (
        <Touchable
          aria-label={label}
          aria-valuetext={text}
          onPress={open}
          style={[styles.box, styles.picker, invalid && styles.invalid]}
        >
          <Text>{text}</Text>
          <Icon name={icon} size={16} />
        </Touchable>
      )}
      {shown && (
        <DateTimePickerModal
          isVisible
          mode={mode}
          date={shown}
          is24Hour={deviceLocale.uses24hourClock ?? undefined}
          modalPropsIOS={ROTATING}
          onCancel={() => setShown(undefined)}
          onConfirm={(picked) => {
            setShown(undefined);
            onChange(fromDate(picked));
          }}
        />
      )}
    </>
  );
}
