import type { Appointment } from '@wellness/core';
import truncate from 'lodash/truncate';
import type { ReactNode } from 'react';
import { selectLatestAnswersOf, selectMissingForm } from '../../redux/forms/selectors';
import { useAppSelector } from '../../redux/hooks';
import { isWatched, wordWatched } from '../../utils/forms/answers';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { radius, space, themedStyles } from '../ui/theme';
import { useNow } from '../ui/useNow';
import { useSentOn } from './useSentOn';

// A long question or consent would push its answer out of the lines that are shown.
const SHORT_LABEL = { length: 80, separator: ' ', omission: '…' };

/** What to know before a visit, a line each: the answers that are watched for, and a form that is missing. */
export function useFormWarnings(visit: Appointment): string[] {
  const now = useNow();
  const sentOn = useSentOn();
  const missing = useAppSelector((state) => !!visit.clientId && selectMissingForm(state, visit, now));
  const watched = useAppSelector((state) => selectLatestAnswersOf(state, visit.clientId))
    .flatMap(({ flagged }) => flagged.filter(isWatched))
    .map((answer) => ({ ...answer, label: truncate(answer.label, SHORT_LABEL) }))
    .map(
      (answer) =>
        wordWatched(answer) + (answer.earlierAt ? ` (${sentOn({ createdAt: answer.earlierAt })})` : ''),
    );
  if (visit.status === 'cancelled') return [];
  return [...new Set(watched), ...(missing ? [`Form missing: ${missing.name}`] : [])];
}

/** For a row of a list. Unlike a notice, it does not interrupt a screen reader. */
export function FormWarnings({ warnings }: { warnings: string[] }): ReactNode {
  const styles = useStyles();
  if (warnings.length === 0) return null;
  return (
    <Row gap="sm" style={styles.warnings}>
      <Icon name="flag" color="warning" size={18} label="Flagged" />
      <Column grow gap="xs">
        {warnings.map((warning) => (
          <Text key={warning} variant="label" color="warning" numberOfLines={4}>
            {warning}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  warnings: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.warningSoft },
}));
