import { wordAnswer, wordUnticked, type Answer } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatCount } from '../../utils/format/amounts';
import { formatDate } from '../../utils/format/dates';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { radius, space, themedStyles } from '../ui/theme';

interface Props {
  answers: Answer[];
  /** Leaves out what was not answered or not ticked. */
  brief?: boolean;
}

/** A consent that was not given is an answer too. */
export const isAnswered = ({ kind, values }: Answer): boolean => values.length > 0 || kind === 'consent';

export function Answers({ answers, brief }: Props): ReactNode {
  return (brief ? answers.filter(isAnswered) : answers).map((answer) => {
    const answered = isAnswered(answer);
    const unticked = !brief && wordUnticked(answer);
    return (
      <Column key={answer.id} gap="xxs">
        <Text variant="small" color="muted">
          {answer.label}
        </Text>
        <Text selectable variant={answered ? 'strong' : 'body'} color={answered ? 'text' : 'muted'}>
          {wordAnswer(answer, formatDate)}
        </Text>
        {!!unticked && (
          <Text variant="small" color="muted">
            {unticked}
          </Text>
        )}
      </Column>
    );
  });
}

export function FlaggedAnswers({ answers, brief }: Props): ReactNode {
  const styles = useStyles();
  if (answers.length === 0) return null;
  const leftOut = brief ? answers.filter((answer) => !isAnswered(answer)).length : 0;
  return (
    <Column style={styles.flagged}>
      <Row gap="xs">
        <Icon name="flag" color="warning" size={16} />
        <Text variant="label" color="warning">
          Flagged
        </Text>
      </Row>
      <Answers answers={answers} brief={brief} />
      {leftOut > 0 && (
        <Text variant="small" color="muted">
          {formatCount(leftOut, 'flagged question')} left blank
        </Text>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  flagged: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.warningSoft },
}));
