import { addDays } from '@wellness/core';
import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';
import { selectUnreminded } from '../../redux/attention/selectors';
import { useAppSelector } from '../../redux/hooks';
import { usePracticeClock } from '../calendar/usePracticeClock';
import { ClientToText } from '../messages/ClientToText';
import { Section } from '../ui/Card';
import { GrowingList } from '../ui/GrowingList';
import { Text } from '../ui/Text';

export function TomorrowsTexts(): ReactNode {
  const { now, today } = usePracticeClock();
  const visits = useAppSelector((state) => selectUnreminded(state, addDays(today, 1), now), shallowEqual);
  if (visits.length === 0) return null;
  return (
    <Section title="Remind for tomorrow">
      <Text color="muted">These clients get no reminder by email.</Text>
      <GrowingList
        items={visits}
        first={3}
        renderItem={(visit) => <ClientToText key={visit.id} visit={visit} news="reminder" />}
      />
    </Section>
  );
}
