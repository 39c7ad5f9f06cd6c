import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen, type ScreenLayout } from '../ui/Screen';
import { useWindowFits } from '../ui/useWindowFits';
import { OfflineBanner } from './OfflineBanner';
import { UpdateBanner } from './UpdateBanner';

export function TabScreen(props: PropsWithChildren<ScreenLayout>): ReactNode {
  const hasSidebar = useWindowFits('sidebar');
  return (
    <Screen
      {...props}
      banner={
        <>
          <OfflineBanner />
          <UpdateBanner />
        </>
      }
      aboveTabBar={!hasSidebar}
    />
  );
}

export function StackScreen(props: PropsWithChildren<ScreenLayout>): ReactNode {
  const navigation = useNavigation();
  return <Screen onBack={navigation.goBack} {...props} banner={<OfflineBanner />} />;
}

export function MissingScreen({ noun, children }: PropsWithChildren<{ noun: string }>): ReactNode {
  const navigation = useNavigation();
  return (
    <StackScreen title="Not found">
      <EmptyState
        icon="help-circle"
        title={`No such ${noun}`}
        message="It may have been removed, or the link is wrong."
      >
        <Button label="Go back" variant="soft" onPress={navigation.goBack} />
      </EmptyState>
      {children}
    </StackScreen>
  );
}
