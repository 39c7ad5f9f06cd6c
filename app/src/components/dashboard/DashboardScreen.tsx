import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatLongDay } from '../../utils/format/dates';
import { WrapUpProvider } from '../appointments/WrapUpProvider';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { AddButton } from '../frame/AddButton';
import { TabScreen } from '../frame/screens';
import { MoneyRow } from '../income/MoneyRow';
import { Column } from '../ui/Layout';
import { RevealingScroll } from '../ui/RevealingScroll';
import { space } from '../ui/theme';
import { useWindowFits } from '../ui/useWindowFits';
import { FirstSteps } from './FirstSteps';
import { NeedsYou } from './NeedsYou';
import { NextAppointmentCard } from './NextAppointmentCard';
import { RecentActivity } from './RecentActivity';
import { TodaysEntries } from './TodaysEntries';

// Each part follows the store by itself. As constants, they are not drawn again with the screen.
const ONE_COLUMN = (
  <>
    <NextAppointmentCard />
    <NeedsYou />
    <FirstSteps />
    <TodaysEntries />
    <MoneyRow />
    <RecentActivity />
  </>
);

const TWO_COLUMNS = (
  <>
    <Column grow gap="xl">
      <NextAppointmentCard />
      <TodaysEntries />
    </Column>
    <Column grow gap="xl">
      <NeedsYou />
      <FirstSteps />
      <MoneyRow />
      <RecentActivity />
    </Column>
  </>
);

export function DashboardScreen(): ReactNode {
  const navigation = useNavigation();
  const { today } = usePracticeClock();
  const wide = useWindowFits('twoPanes');
  return (
    <TabScreen
      title="Today"
      subtitle={formatLongDay(today)}
      actions={<AddButton label="New appointment" onPress={() => navigation.navigate('NewAppointment')} />}
      ownScroll
      fullWidth={wide}
    >
      <RevealingScroll
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, wide && styles.columns]}
      >
        <WrapUpProvider>{wide ? TWO_COLUMNS : ONE_COLUMN}</WrapUpProvider>
      </RevealingScroll>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.xl, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  columns: { flexDirection: 'row' },
});
