import type { ReactNode } from 'react';
import { selectRecentActivity } from '../../redux/activity/selectors';
import { useAppSelector } from '../../redux/hooks';
import { ActivityRow } from '../alerts/ActivityRow';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';

export function RecentActivity(): ReactNode {
  const activity = useAppSelector(selectRecentActivity);
  if (activity.length === 0) return null;
  return (
    <Section title="Recent activity">
      <GrowingList
        items={activity}
        first={3}
        renderItem={(item) => <ActivityRow key={item.id} item={item} />}
      />
    </Section>
  );
}
