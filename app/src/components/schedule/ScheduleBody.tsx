import type { LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { View } from '../ui/elements';
import { space } from '../ui/theme';
import { DayActions } from './DayActions';
import { DayAgenda } from './DayAgenda';
import { MonthGrid } from './MonthGrid';
import { Timeline } from './Timeline';
import type { ViewName } from './useSchedulePage';

const PANE_WIDTH = 340;

interface Props {
  view: ViewName;
  date: LocalDate;
  dates: LocalDate[];
  today: LocalDate;
  /** A day then has its month beside it, and a month its chosen day. */
  wide: boolean;
  onChange: (date: LocalDate) => void;
  onStep: (direction: 1 | -1) => void;
}

export function ScheduleBody({ view, date, dates, today, wide, onChange, onStep }: Props): ReactNode {
  const month = <MonthGrid date={date} today={today} listed={wide && view === 'month'} onChange={onChange} />;
  return (
    <View style={styles.panes}>
      <View style={styles.main}>
        {view === 'month' ? (
          <ScrollView contentContainerStyle={styles.content}>
            {month}
            {!wide && <DayAgenda date={date} />}
          </ScrollView>
        ) : (
          <Timeline dates={dates} wide={wide} onStep={onStep} />
        )}
      </View>
      {wide && view !== 'week' && (
        <ScrollView style={styles.beside} contentContainerStyle={[styles.content, styles.besideContent]}>
          {view === 'month' ? (
            <DayAgenda date={date} />
          ) : (
            <>
              {month}
              <DayActions date={date} />
            </>
          )}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
  beside: { width: PANE_WIDTH, flexGrow: 0 },
  content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.xl },
  besideContent: { paddingLeft: space.xs },
});
