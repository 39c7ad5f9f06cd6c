import type { LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/Button';
import { Picker } from '../ui/Picker';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  unit: 'day' | 'week' | 'month';
  date: LocalDate;
  onStep: (direction: 1 | -1) => void;
  onChange: (date: LocalDate) => void;
}

export function DatePager({ title, unit, date, onStep, onChange }: Props): ReactNode {
  return (
    <View style={styles.pager}>
      <Text variant="strong" aria-live="polite" maxFontSizeMultiplier={1.3} style={styles.title}>
        {title}
      </Text>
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
