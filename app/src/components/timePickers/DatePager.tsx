import type { LocalDate } from '@wellness/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../ui/Button';
import { View } from '../ui/elements';
import { Picker } from '../ui/Picker';

interface Props {
  unit: 'day' | 'week' | 'month';
  date: LocalDate;
  onStep: (direction: 1 | -1) => void;
  onChange: (date: LocalDate) => void;
}

/** A date picker and two arrows, beside its children. */
export function DatePager({ unit, date, onStep, onChange, children }: PropsWithChildren<Props>): ReactNode {
  return (
    <View style={styles.pager}>
      <View style={styles.title}>{children}</View>
      <Picker mode="date" label="Go to date" compact value={date} onChange={onChange} />
      <IconButton label={`Previous ${unit}`} icon="chevron-left" onPress={() => onStep(-1)} />
      <IconButton label={`Next ${unit}`} icon="chevron-right" onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
