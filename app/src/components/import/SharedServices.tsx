import type { SharedService } from '@wellness/core';
import type { ReactNode } from 'react';
import { Section } from '../ui/Card';
import { Chips } from '../ui/Chips';
import { GrowingList } from '../ui/GrowingList';
import { Column } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import type { Choices } from './useFileImport';

const ANSWERS = [
  { value: 'oneToOne', label: 'One to one' },
  { value: 'classes', label: 'Class' },
] as const;

interface Props {
  services: SharedService[];
  choices: Choices;
  onChoose: (choices: Choices) => void;
}

/** Two clients at one time may be a small class, or a couple. Only the practitioner knows. */
export function SharedServices({ services, choices, onChoose }: Props): ReactNode {
  if (services.length === 0) return null;
  const answer = (key: string, chosen: (typeof ANSWERS)[number]['value']): void => {
    const lists = ANSWERS.map(({ value }) => {
      const others = (choices[value]?.split(',') ?? []).filter((each) => each !== key);
      return [value, (value === chosen ? [...others, key] : others).join() || undefined];
    });
    onChoose(Object.fromEntries(lists) as Choices);
  };
  return (
    <Section title="Class or one to one?">
      <Text color="muted">
        A class is booked only at the times that you schedule. A one-to-one service keeps its shared visits
        under a second name, with “(group)”.
      </Text>
      <GrowingList
        items={[...services].sort((a, b) => a.mostAtOnce - b.mostAtOnce)}
        renderItem={({ key, name, mostAtOnce, isClass }) => (
          <ListRow
            key={key}
            title={name}
            detail={`Up to ${mostAtOnce} clients at one time`}
            extra={
              <Column style={{ marginTop: space.sm }}>
                <Chips
                  label={name}
                  options={ANSWERS}
                  value={isClass ? 'classes' : 'oneToOne'}
                  onChange={(chosen) => answer(key, chosen)}
                />
              </Column>
            }
          />
        )}
      />
    </Section>
  );
}
