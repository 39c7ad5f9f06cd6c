import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { formatLongDay } from '../../utils/format/dates';
import { WrapUpProvider } from '../appointments/WrapUpProvider';
import { AddButton } from '../frame/AddButton';
import { TabScreen } from '../frame/screens';
import { MoneyRow } from '../money/income/MoneyRow';
import { usePracticeClock } from '../timePickers/usePracticeClock';
import { Column, Row } from '../ui/Layout';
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
  <Row gap="xl" style={{ alignItems: 'flex-start' }}>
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
  </Row>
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
      fullWidth={wide}
    >
      <WrapUpProvider>{wide ? TWO_COLUMNS : ONE_COLUMN}</WrapUpProvider>
    </TabScreen>
  );
}
