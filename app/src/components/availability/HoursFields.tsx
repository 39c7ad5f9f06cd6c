import { WEEKDAYS, type HoursRule } from '@wellness/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatWeekday } from '../../utils/format/dates';
import type { Form } from '../forms/useForm';
import { RowGroup } from '../ui/Card';
import { FieldError } from '../ui/Field';
import { Column, Row } from '../ui/Layout';
import { Picker } from '../ui/Picker';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { Toggle } from '../ui/Toggle';

export const USUAL_HOURS = { startLocal: '09:00', endLocal: '17:00' };

type HoursForm = Form<{ rules: HoursRule[] }>;

function RangeFields({ form, rule, name }: { form: HoursForm; rule: HoursRule; name: string }): ReactNode {
  const { rules } = form.values;
  const index = rules.indexOf(rule);
  const error = form.errorOf(`rules.${index}.startLocal`) ?? form.errorOf(`rules.${index}.endLocal`);
  const change = (changes: Partial<HoursRule>): void =>
    form.set({ rules: rules.map((other) => (other === rule ? { ...rule, ...changes } : other)) });
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Column grow>
          <Picker
            mode="time"
            label={`${name} from`}
            invalid={!!error}
            value={rule.startLocal}
            onChange={(startLocal) => change({ startLocal })}
          />
        </Column>
        <Text color="muted">to</Text>
        <Column grow>
          {/* No picker has 24:00, and 00:00 as an end can only mean that. */}
          <Picker
            mode="time"
            label={`${name} until`}
            invalid={!!error}
            value={rule.endLocal.replace('24:00', '00:00')}
            onChange={(end) => change({ endLocal: end.replace('00:00', '24:00') })}
          />
        </Column>
      </Row>
      <FieldError error={error} />
    </Column>
  );
}

function DayFields({ form, weekday }: { form: HoursForm; weekday: number }): ReactNode {
  const { rules } = form.values;
  const name = formatWeekday(weekday);
  const ranges = rules.filter((rule) => rule.weekday === weekday);
  const otherDays = rules.filter((rule) => rule.weekday !== weekday);
  return (
    <Column gap="sm" style={styles.day}>
      <Toggle
        label={name}
        value={ranges.length > 0}
        onChange={(works) => form.set({ rules: works ? [...rules, { weekday, ...USUAL_HOURS }] : otherDays })}
      />
      {ranges.map((rule, position) => (
        <RangeFields
          key={position}
          form={form}
          rule={rule}
          name={position === 0 ? name : `${name} range ${position + 1}`}
        />
      ))}
    </Column>
  );
}

export function HoursFields({ form }: { form: HoursForm }): ReactNode {
  return (
    <RowGroup>
      {WEEKDAYS.map((weekday) => (
        <DayFields key={weekday} form={form} weekday={weekday} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  day: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
});
