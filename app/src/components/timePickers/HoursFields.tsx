import {
  DAY_MINUTES,
  MAX_RANGES_PER_DAY,
  minutesOfTime,
  timeOfMinutes,
  weekdaysFrom,
  type HoursRule,
} from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppSelector } from '../../redux/hooks';
import { selectWeekStart } from '../../redux/practice/selectors';
import { formatWeekday } from '../../utils/format/dates';
import type { Form } from '../editing/useForm';
import { Button, IconButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { Picker } from '../ui/Picker';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { Toggle } from '../ui/Toggle';
import { CopyHoursButton } from './CopyHoursButton';

export const USUAL_HOURS = { startLocal: '09:00', endLocal: '17:00' };

type HoursForm = Pick<Form<{ rules: HoursRule[] }>, 'values' | 'set' | 'errorOf'>;

interface RangeProps {
  form: HoursForm;
  rule: HoursRule;
  name: string;
  removable: boolean;
}

function RangeFields({ form, rule, name, removable }: RangeProps): ReactNode {
  const { rules } = form.values;
  const index = rules.indexOf(rule);
  const error = form.errorOf(`rules.${index}.startLocal`) ?? form.errorOf(`rules.${index}.endLocal`);
  const change = (changes: Partial<HoursRule>): void =>
    form.set({ rules: rules.map((other) => (other === rule ? { ...rule, ...changes } : other)) });
  return (
    <Column gap="xs">
      <Row wrap gap="xs">
        <Column style={styles.time}>
          <Picker
            mode="time"
            label={`${name} from`}
            invalid={!!error}
            value={rule.startLocal}
            onChange={(startLocal) => change({ startLocal })}
          />
        </Column>
        <Text color="muted">–</Text>
        <Column style={styles.time}>
          {/* No picker has 24:00, and 00:00 as an end can only mean that. */}
          <Picker
            mode="time"
            label={`${name} until`}
            invalid={!!error}
            value={rule.endLocal.replace('24:00', '00:00')}
            onChange={(end) => change({ endLocal: end.replace('00:00', '24:00') })}
          />
        </Column>
        {removable && (
          <IconButton
            label={`Remove ${name}`}
            icon="x"
            onPress={() => form.set({ rules: rules.filter((other) => other !== rule) })}
          />
        )}
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

/** Two hours, after an hour's break, or as much of that as fits before midnight. */
function rangeAfter({ weekday, endLocal }: HoursRule): HoursRule {
  const start = Math.min(minutesOfTime(endLocal || '12:00') + 60, DAY_MINUTES - 60);
  return {
    weekday,
    startLocal: timeOfMinutes(start),
    endLocal: timeOfMinutes(Math.min(start + 120, DAY_MINUTES)),
  };
}

interface DayProps {
  form: HoursForm;
  weekday: number;
  /** The day is one date, not part of a week. */
  alone?: boolean;
}

export function DayFields({ form, weekday, alone }: DayProps): ReactNode {
  const { rules } = form.values;
  const name = formatWeekday(weekday);
  const ranges = rules.filter((rule) => rule.weekday === weekday);
  const lastRange = ranges.at(-1);
  const otherDays = rules.filter((rule) => rule.weekday !== weekday);
  const [whenLastOn, setWhenLastOn] = useState<HoursRule[]>([{ weekday, ...USUAL_HOURS }]);
  const switchDay = (works: boolean): void => {
    if (!works) setWhenLastOn(ranges);
    form.set({ rules: works ? [...otherDays, ...whenLastOn] : otherDays });
  };
  return (
    <Column gap="xs" style={styles.day}>
      <Toggle label={alone ? 'Open' : name} value={ranges.length > 0} onChange={switchDay} />
      {ranges.map((rule, position) => (
        <RangeFields
          key={position}
          removable={ranges.length > 1}
          form={form}
          rule={rule}
          name={position === 0 ? name : `${name} range ${position + 1}`}
        />
      ))}
      {lastRange && (
        <Row wrap gap="sm">
          {ranges.length < MAX_RANGES_PER_DAY && (
            <Button
              label="Add hours"
              fullLabel={`Add hours on ${name}`}
              icon="plus"
              variant="plain"
              onPress={() => form.set({ rules: [...rules, rangeAfter(lastRange)] })}
            />
          )}
          {!alone && (
            <CopyHoursButton
              weekday={weekday}
              rules={rules}
              onChange={(copied) => form.set({ rules: copied })}
            />
          )}
        </Row>
      )}
    </Column>
  );
}

export function HoursFields({ form }: { form: HoursForm }): ReactNode {
  const weekStart = useAppSelector(selectWeekStart);
  return (
    <RowGroup>
      {weekdaysFrom(weekStart).map((weekday) => (
        <DayFields key={weekday} form={form} weekday={weekday} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  time: { flexGrow: 1 },
  day: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
