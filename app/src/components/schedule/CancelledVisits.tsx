import type { LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { selectEntriesByDay } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { EntryRow } from '../classes/EntryRow';
import { Section } from '../ui/Card';
import { View } from '../ui/elements';
import { GrowingList } from '../ui/GrowingList';
import { space } from '../ui/theme';

/** Listed beneath the timeline, where they cover neither their freed time nor the visit that took it. */
export function CancelledVisits({ dates }: { dates: LocalDate[] }): ReactNode {
  const byDay = useAppSelector(selectEntriesByDay);
  const cancelled = dates
    .flatMap((date) => byDay.get(date) ?? [])
    .filter(({ status }) => status === 'cancelled');
  if (cancelled.length === 0) return null;
  return (
    <View style={styles.list}>
      <Section title="Cancelled">
        <GrowingList
          items={cancelled}
          first={2}
          renderItem={(entry) => <EntryRow key={entry.id} entry={entry} withDate={dates.length > 1} />}
        />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: space.lg, paddingBottom: space.xl } });
