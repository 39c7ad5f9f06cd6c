import { noneChoiceOf, possibleValuesOf, watchedValuesOf, type Question } from '@wellness/core';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MIN_TARGET, radius, space, themedStyles } from '../ui/theme';
import { Toggle } from '../ui/Toggle';
import { Touchable } from '../ui/Touchable';

interface Props {
  question: Question;
  onChange: (changes: Partial<Question>) => void;
}

const YES_OR_NO: Partial<Record<string, string>> = { yes: 'Yes', no: 'No' };

const typedValuesOf = (question: Question): string[] =>
  [...new Set(possibleValuesOf(question))].filter((value) => value.trim());

export function NoneChoiceToggle({ question, onChange }: Props): ReactNode {
  const none = noneChoiceOf(question);
  const values = typedValuesOf(question);
  const choice = none ?? values.at(-1);
  if (question.kind !== 'anyOf' || !choice || values.length < 2) return null;
  return (
    <Toggle
      label={`“${choice.trim()}” rules out the others`}
      hint="For an answer that means none of them."
      value={!!none}
      onChange={(on) => onChange({ noneChoice: on ? choice : null })}
    />
  );
}

export function WatchChoices({ question, onChange }: Props): ReactNode {
  const styles = useStyles();
  const values = typedValuesOf(question);
  const watched = watchedValuesOf(question);
  if (!question.flagged || values.length === 0) return null;
  return (
    <Column gap="sm" role="group" aria-label="Answers to watch for">
      <Text variant="label">Answers to watch for</Text>
      <Row wrap gap="sm">
        {values.map((value) => {
          const isOn = watched.includes(value);
          const color = isOn ? 'warning' : 'muted';
          return (
            <Touchable
              key={value}
              role="checkbox"
              aria-checked={isOn}
              onPress={() => onChange({ watchFor: xor(watched, [value]) })}
              style={[styles.answer, isOn && styles.watched]}
            >
              <Icon name={isOn ? 'check-square' : 'square'} color={color} size={16} />
              <Text variant="label" color={color} style={styles.words}>
                {question.kind === 'yesNo' ? YES_OR_NO[value] : value}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  answer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: MIN_TARGET,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  watched: { backgroundColor: colors.warningSoft },
  words: { flexShrink: 1 },
}));
