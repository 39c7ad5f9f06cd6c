import { weekdaysFrom } from '@wellness/core';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectWeekStart } from '../../redux/practice/selectors';
import { formatShortWeekday, formatWeekday } from '../../utils/format/dates';
import { Field } from '../ui/Field';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MIN_TARGET, radius, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

interface Props {
  weekdays: number[];
  error?: string;
  onChange: (weekdays: number[]) => void;
}

export function WeekdayChooser({ weekdays, error, onChange }: Props): ReactNode {
  const styles = useStyles();
  const weekStart = useAppSelector(selectWeekStart);
  return (
    <Field label="On" error={error}>
      <Row wrap gap="xs" role="group" aria-label="Weekdays">
        {weekdaysFrom(weekStart).map((weekday) => {
          const chosen = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday)}
              aria-checked={chosen}
              onPress={() => onChange(xor(weekdays, [weekday]))}
              style={[styles.day, chosen && styles.chosen]}
            >
              <Text variant="label" color={chosen ? 'onAccent' : 'text'}>
                {/* 1 January 2024 was a Monday. */}
                {formatShortWeekday(`2024-01-0${weekday}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = themedStyles((colors) => ({
  day: {
    flexGrow: 1,
    minWidth: MIN_TARGET,
    minHeight: MIN_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
