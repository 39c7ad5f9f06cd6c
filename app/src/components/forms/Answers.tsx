import { isAnswered, wordAnswer, wordUnticked, type Answer, type DatedAnswer } from '@wellness/core';
import type { ReactNode } from 'react';
import { formatCount } from '../../utils/format/amounts';
import { formatDate } from '../../utils/format/dates';
import { isWatched } from '../../utils/forms/answers';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { radius, space, themedStyles } from '../ui/theme';
import { useSentOn } from './useSentOn';

interface Props {
  answers: DatedAnswer[];
  /** Leaves out what was not answered or not ticked. */
  brief?: boolean;
  /** Follows each answer. */
  actionFor?: (answer: Answer) => ReactNode;
}

export function Answers({ answers, brief, actionFor }: Props): ReactNode {
  const sentOn = useSentOn();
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
        {!!answer.earlierAt && (
          <Text variant="small" color="muted">
            Answered on {sentOn({ createdAt: answer.earlierAt })}
          </Text>
        )}
        {!!unticked && (
          <Text variant="small" color="muted">
            {unticked}
          </Text>
        )}
        {actionFor?.(answer)}
      </Column>
    );
  });
}

/** Only what is watched for gets the warning's colour. The rest stays in view, since it too can matter. */
export function FlaggedAnswers({ answers, ...shown }: Props): ReactNode {
  const styles = useStyles();
  if (answers.length === 0) return null;
  const reported = answers.filter(isWatched);
  const others = answers.filter((answer) => !reported.includes(answer));
  const leftOut = shown.brief ? answers.filter((answer) => !isAnswered(answer)).length : 0;
  const color = reported.length > 0 ? 'warning' : 'muted';
  const heading = (
    <Row gap="xs">
      <Icon name="flag" color={color} size={16} />
      <Text variant="label" color={color}>
        Flagged
      </Text>
    </Row>
  );
  return (
    <Column gap="xxs" style={styles.flagged}>
      {reported.length > 0 && (
        <Column style={styles.reported}>
          {heading}
          <Answers answers={reported} {...shown} />
        </Column>
      )}
      {others.length > 0 && (
        <Column style={styles.others}>
          {reported.length === 0 && heading}
          <Answers answers={others} {...shown} />
          {leftOut > 0 && (
            <Text variant="small" color="muted">
              {formatCount(leftOut, 'flagged question')} left blank
            </Text>
          )}
        </Column>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  flagged: { borderRadius: radius.md, overflow: 'hidden' },
  reported: { padding: space.md, backgroundColor: colors.warningSoft },
  others: { padding: space.md, backgroundColor: colors.sunken },
}));
