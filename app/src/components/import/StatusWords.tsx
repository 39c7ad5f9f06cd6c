import { STATUS_CHOICES, type ImportPreview, type StatusChoice } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { formatCount } from '../../utils/format/amounts';
import { STATUS_LOOK } from '../appointments/statusLook';
import { Button } from '../ui/Button';
import { Card, Section } from '../ui/Card';
import { Select } from './Select';
import type { Choices } from './useFileImport';

type StatusWord = ImportPreview['statuses'][number];

const FIRST_SHOWN = 6;

const nameOf = (choice: StatusChoice): string =>
  choice === 'skip' ? 'Not imported' : STATUS_LOOK[choice].label;

const DETAILS: Partial<Record<StatusChoice, string>> = {
  requested: 'Past ones too, for you to answer',
  confirmed: 'Past ones too, for you to mark',
  completed: 'Those still to come are confirmed',
  no_show: 'Those still to come are confirmed',
};
const OPTIONS = STATUS_CHOICES.map((value) => ({ value, label: nameOf(value), detail: DETAILS[value] }));

/** What a word becomes: one choice, or a count of each where past and coming visits differ. */
function outcomeOf({ becomes }: StatusWord): string {
  const outcomes = STATUS_CHOICES.filter((choice) => becomes[choice]);
  return outcomes.length === 1
    ? outcomes.join()
    : outcomes.map((choice) => `${nameOf(choice)} (${becomes[choice]})`).join(', ');
}

interface Props {
  words: StatusWord[];
  onChoose: (choices: Choices) => void;
}

/** Each word that a diary has for a status, with what it will become. */
export function StatusWords({ words, onChoose }: Props): ReactNode {
  const [showsAll, setShowsAll] = useState(words.length <= FIRST_SHOWN + 1);
  if (words.length === 0) return null;
  const change = (changed: StatusWord, choice: StatusChoice): void => {
    const pairs = words.flatMap((each) => {
      const chosen = each === changed ? choice : each.chosen;
      return chosen ? `${each.word.replaceAll(',', ' ')}:${chosen}` : [];
    });
    onChoose({ statuses: pairs.join() });
  };
  return (
    <Section title="What each status becomes">
      <Card>
        {words.slice(0, showsAll ? undefined : FIRST_SHOWN).map((each) => {
          const { word, rows, isKnown, chosen } = each;
          const count = formatCount(rows, 'row');
          return (
            <Select
              key={word}
              label={word ? `“${word}”` : 'No status'}
              hint={isKnown || chosen ? count : `${count}. This word is not known. Say what it means.`}
              options={OPTIONS}
              value={outcomeOf(each)}
              onChange={(choice) => change(each, choice)}
            />
          );
        })}
        {!showsAll && (
          <Button
            label={`Show more (${words.length - FIRST_SHOWN})`}
            variant="plain"
            onPress={() => setShowsAll(true)}
          />
        )}
      </Card>
    </Section>
  );
}
