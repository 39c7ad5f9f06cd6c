import type { ReactNode } from 'react';
import { countOf, type Noun } from '../../utils/format/repeats';
import { Column } from '../ui/Layout';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { ToCheck } from './DateRow';
import { markOfChange, type EditedDatesProps } from './EditedDates';
import type { Scope } from './useScope';

export const SCOPES = [
  { value: 'this', label: 'This one' },
  { value: 'following', label: 'This and following' },
] as const;

interface Props extends EditedDatesProps {
  scope: Scope;
  noun: Noun;
  /** Locks the scope after a lost reply: if that save moved one date, a retry has no move left for the later ones. */
  unanswered: boolean;
}

function summaryOf({ following: { changes }, changesTerms, noun }: Props): string {
  const later = changes.slice(1);
  const moving = later.filter(({ from, to }) => from !== to).length;
  const changing = changesTerms ? later.filter(({ skipped }) => !skipped).length : moving;
  if (changing === 0) return `Only this ${noun} changes`;
  const all = `This and ${countOf(changing, noun).replace(' ', ' later ')} ${changing === moving ? 'move' : 'change'}`;
  const staying = later.length - changing;
  return staying === 0 ? all : `${all}, and ${staying} ${staying === 1 ? 'stays' : 'stay'}`;
}

/** Asks how much of a series an edit changes. Nothing is shown if no later one is left. */
export function ScopeChooser(props: Props): ReactNode {
  const { scope, following, unanswered } = props;
  if (scope.later.length === 0) return null;
  return (
    <Column gap="xs">
      <Segments
        label="What to change"
        options={SCOPES}
        value={scope.value}
        onChange={scope.onChange}
        disabled={unanswered}
      />
      <Text variant="small" color="muted" centered aria-live="polite">
        {summaryOf(props)}
        <ToCheck count={following.changes.filter((each) => markOfChange(props, each)).length} />
      </Text>
    </Column>
  );
}
