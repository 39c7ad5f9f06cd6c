import { useNavigation } from '@react-navigation/native';
import { spanOfDays, type LocalDate } from '@wellness/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../redux/hooks';
import { selectCancellable } from '../../redux/sickDay/selectors';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { OnlineButton } from '../forms/OnlineButton';
import { space } from '../ui/theme';

/** Shown on a day that still has something to cancel. */
export function CancelDayButton({ date }: { date: LocalDate }): ReactNode {
  const navigation = useNavigation();
  const { now, timeZone } = usePracticeClock();
  const day = spanOfDays(date, 1, timeZone);
  if (!useAppSelector((state) => selectCancellable(state, day, now).length > 0)) return null;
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
