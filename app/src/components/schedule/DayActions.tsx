import { useNavigation } from '@react-navigation/native';
import type { LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { OnlineButton } from '../editing/OnlineButton';
import { CancelDayButton } from '../sickDay/CancelDayButton';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Column } from '../ui/Layout';

export function DayActions({ date }: { date: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const { today } = usePracticeClock();
  return (
    <Column gap="xxs" style={styles.place}>
      {date >= today && (
        <OnlineButton
          label="Change this day’s hours"
          icon="clock"
          variant="plain"
          onPress={() => navigation.navigate('DateHours', { date })}
        />
      )}
      <CancelDayButton date={date} />
    </Column>
  );
}

const styles = StyleSheet.create({ place: { alignItems: 'center' } });
