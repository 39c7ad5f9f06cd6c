import { useNavigation } from '@react-navigation/native';
import { isoOf, isOpen, type LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { countedVisits } from '../../redux/appointments/selectors';
import { selectEntriesByDay } from '../../redux/classes/selectors';
import { useAppSelector } from '../../redux/hooks';
import { OnlineButton } from '../editing/OnlineButton';
import { space } from '../ui/theme';
import { useNow } from '../ui/useNow';

/** Shown on a day that still has something to cancel. */
export function CancelDayButton({ date }: { date: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const nowIso = isoOf(useNow());
  const visits = countedVisits(useAppSelector(selectEntriesByDay).get(date));
  if (!visits.some(({ status, endsAt }) => isOpen(status) && endsAt > nowIso)) return null;
  return (
    <View style={styles.place}>
      <OnlineButton
        label="Cancel this day"
        icon="x-circle"
        variant="plain"
        onPress={() => navigation.navigate('CancelDay', { date })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ place: { alignItems: 'center', paddingBottom: space.md } });
