import { hasChoices, SCALE_TOP, type Question } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { withChoices } from '../../utils/forms/withChoices';
import { IconDisc } from '../ui/Badges';
import { Button, IconButton } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { useRevealed } from '../ui/RevealingScroll';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { space } from '../ui/theme';
import { Toggle } from '../ui/Toggle';
import { KIND_LOOK } from './questionKinds';
import { NoneChoiceToggle, WatchChoices } from './WatchFields';

interface Props {
  question: Question;
  /** Counts from 1. */
  position: number;
  count: number;
  open: boolean;
  errorOf: (field: string) => string | undefined;
  onToggle: () => void;
  onChange: (changes: Partial<Question>) => void;
  onMove: (step: 1 | -1) => void;
  onRemove: () => void;
}

function WordingFields({ question, errorOf, onChange }: Props): ReactNode {
  const { kind, label, choices = [] } = question;
  const bound = (field: 'label' | 'low' | 'high') => ({
    value: question[field] ?? '',
    error: errorOf(field),
    onChangeText: (text: string) => onChange({ [field]: text }),
  });
  // It may open under the footer, or rise out of view as another question closes. A fault reveals itself first.
  const fields = useRevealed('opened');
  return (
    <Column ref={fields} collapsable={false}>
      <TextField
        label={kind === 'consent' ? 'What they agree to' : 'Question'}
        required
        multiline
        autoFocus={!label}
        {...bound('label')}
      />
      {hasChoices(kind) && (
        <TextField
          label="Choices"
          required
          multiline
          hint="One on each line."
          value={choices.join('\n')}
          error={errorOf('choices')}
          onChangeText={(text) => onChange(withChoices(question, text.split('\n')))}
        />
      )}
      <NoneChoiceToggle question={question} onChange={onChange} />
      {kind === 'scale' && (
        <>
          <TextField label="0 means" {...bound('low')} />
          <TextField label={`${SCALE_TOP} means`} {...bound('high')} />
        </>
      )}
    </Column>
  );
}

function QuestionButtons({ position, count, onMove, onRemove, onToggle }: Props): ReactNode {
  // They stay in view as the question moves, so its position is shown among them.
  const [moves, setMoves] = useState(0);
  const buttons = useRevealed(moves > 0 && `move ${moves}`);
  const move = (step: 1 | -1): void => {
    setMoves(moves + 1);
    onMove(step);
  };
  return (
    <Row ref={buttons} collapsable={false} wrap gap="sm">
      <IconButton
        label="Move up"
        icon="arrow-up"
        variant="soft"
        disabled={position === 1}
        onPress={() => move(-1)}
      />
      <IconButton
        label="Move down"
        icon="arrow-down"
        variant="soft"
        disabled={position === count}
        onPress={() => move(1)}
      />
      <IconButton label="Remove question" icon="trash-2" variant="danger" onPress={onRemove} />
      <Column grow>
        <Text variant="small" color="muted" centered aria-live="polite">
          {position} of {count}
        </Text>
      </Column>
      <Button label="Done" variant="plain" onPress={onToggle} />
    </Row>
  );
}

/** A question in the builder: one row, which opens into its fields. */
export function QuestionCard(props: Props): ReactNode {
  const { question, position, count, open, onToggle, onChange } = props;
  const { kind, label, required, flagged } = question;
  const look = KIND_LOOK[kind];
  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon={look.icon} tone={flagged ? 'warning' : 'accent'} size={32} />}
        title={open || !label.trim() ? `Question ${position} of ${count}` : label}
        detail={[look.label, required && 'Required', flagged && 'Flagged'].filter(Boolean).join(' · ')}
        trailing={<Icon name={open ? 'chevron-up' : 'chevron-down'} />}
        onPress={onToggle}
      />
      {open && (
        <Column style={styles.fields}>
          <WordingFields {...props} />
          <Toggle
            label="Required"
            hint={kind === 'consent' ? 'The form cannot be sent without agreeing.' : undefined}
            value={required}
            onChange={(on) => onChange({ required: on })}
          />
          <Toggle
            label="Flagged"
            hint="You see its answer first. The client is not told."
            value={flagged}
            onChange={(on) => onChange({ flagged: on })}
          />
          <WatchChoices question={question} onChange={onChange} />
          <QuestionButtons {...props} />
        </Column>
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ fields: { padding: space.lg } });
