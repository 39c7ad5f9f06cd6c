import { scaleTopOf, type MeasurePoint } from '@wellness/core';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, type TextInputProps } from 'react-native';
import type { TypedMeasure } from '../../types/notes';
import { formatMeasureKind, formatValue } from '../../utils/format/measures';
import { IconButton } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { TextField } from '../ui/TextField';
import { space } from '../ui/theme';
import { useDayOf } from './useDayOf';

const DECIMAL: TextInputProps = { inputMode: 'decimal' };
// A phone's decimal pad has no minus, which a joint's angle or a reach can need.
const SIGNED = Platform.select<TextInputProps>({
  ios: { keyboardType: 'numbers-and-punctuation' },
  android: { keyboardType: 'numeric' },
  default: DECIMAL,
});

interface Props {
  measure: TypedMeasure;
  last?: MeasurePoint;
  autoFocus: boolean;
  errorOf: (field: keyof TypedMeasure) => string | undefined;
  onChange: (measure: TypedMeasure) => void;
  onRemove: () => void;
}

export function MeasureField({ measure, last, autoFocus, errorOf, onChange, onRemove }: Props): ReactNode {
  const dayOf = useDayOf();
  const { name, unit, isNew } = measure;
  const field = (key: 'name' | 'unit' | 'value') => ({
    value: measure[key],
    onChangeText: (text: string) => onChange({ ...measure, [key]: text }),
    error: errorOf(key),
  });
  const value = {
    ...field('value'),
    ...(scaleTopOf(unit) ? DECIMAL : SIGNED),
    hint: last && `Last: ${formatValue(last.value, unit)} (${dayOf(last.at)})`,
  };
  return (
    <Row gap="xs" style={[styles.top, styles.apart]}>
      <Column grow gap="sm">
        {isNew ? (
          <>
            <TextField label="Measure" placeholder="Grip strength" autoFocus={autoFocus} {...field('name')} />
            <Row gap="sm" style={styles.top}>
              <Column grow>
                <TextField label="Value" {...value} />
              </Column>
              <Column grow>
                <TextField
                  label="Unit"
                  placeholder="kg or /10"
                  autoCapitalize="none"
                  autoCorrect={false}
                  {...field('unit')}
                />
              </Column>
            </Row>
          </>
        ) : (
          <TextField
            label={formatMeasureKind(measure)}
            autoFocus={autoFocus}
            {...value}
            error={value.error ?? errorOf('name')}
          />
        )}
      </Column>
      <Column style={styles.belowLabel}>
        <IconButton label={`Remove ${name.trim() || 'measure'}`} icon="x" onPress={onRemove} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  top: { alignItems: 'flex-start' },
  apart: { marginTop: space.xs },
  belowLabel: { marginTop: space.xl },
});
