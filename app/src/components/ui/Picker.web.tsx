import { localDate } from '@wellness/core';
import { useState, type CSSProperties, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PickerProps } from '../../types/picker';
import { Icon } from './Icon';
import { MIN_TARGET, palettes, radius, space, typeScale, useColors } from './theme';

export function Picker({ mode, label, value, onChange, compact, invalid }: PickerProps): ReactNode {
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  const colorScheme = colors === palettes.dark ? 'dark' : 'light';

  if (compact) {
    return (
      <View style={[styles.icon, focused && { backgroundColor: colors.accentSoft }]}>
        <Icon name="calendar" color="accent" size={22} />
        <input
          type={mode}
          aria-label={label}
          value={value}
          // A date that is half typed or cleared is no place to go to.
          onChange={({ target }) => localDate.safeParse(target.value).success && onChange(target.value)}
          onClick={({ currentTarget }) => currentTarget.showPicker()}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            position: 'absolute',
            inset: 0,
            width: '100%',
            opacity: 0,
            cursor: 'pointer',
            colorScheme,
          }}
        />
      </View>
    );
  }
  const style: CSSProperties = {
    boxSizing: 'border-box',
    // This width decides when a row of pickers wraps. The picker then grows to fill its column.
    width: mode === 'time' ? '5.8em' : '9em',
    minWidth: '100%',
    maxWidth: '100%',
    minHeight: 48,
    padding: `0 ${space.xs}px 0 ${space.sm}px`,
    border: `1px solid ${invalid ? colors.danger : colors.outline}`,
    borderRadius: radius.md,
    font: `${typeScale.body.fontSize}px ${typeScale.body.fontFamily}`,
    background: colors.surface,
    color: colors.text,
    colorScheme,
  };
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      onChange={({ target }) => onChange(target.value)}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  icon: {
    width: MIN_TARGET,
    height: MIN_TARGET,
    borderRadius: radius.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
