import { useState, type ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { laterMembers, selectMembers, type Member } from '../../redux/series/members';
import { countOf, type Noun } from '../../utils/format/repeats';
import { Column } from '../ui/Layout';
import { Segments } from '../ui/Segments';
import { Text } from '../ui/Text';
import { useNow } from '../ui/useNow';

export const SCOPES = [
  { value: 'this', label: 'This one' },
  { value: 'following', label: 'This and following' },
] as const;

export interface Scope {
  value: 'this' | 'following';
  onChange: (value: Scope['value']) => void;
  later: Member[];
  /** The ids of all that an edit changes. */
  ids: string[];
}

export function useScope(chosen: Member | undefined): Scope {
  const now = useNow();
  const members = useAppSelector((state) => selectMembers(state, chosen?.seriesId));
  const [value, onChange] = useState<Scope['value']>('this');
  const later = chosen ? laterMembers(members, chosen, now) : [];
  const changed = chosen ? [chosen, ...(value === 'following' ? later : [])] : [];
  return { value, onChange, later, ids: changed.map(({ id }) => id) };
}

interface Props {
  scope: Scope;
  noun: Noun;
  moves: boolean;
  /** A second try only sends what the first did not store, so it could not reach further than the first. */
  unanswered: boolean;
}

/** Asks how much of a series an edit changes. Nothing is shown if no later one is left. */
export function ScopeChooser({
  scope: { value, onChange, later },
  noun,
  moves,
  unanswered,
}: Props): ReactNode {
  if (later.length === 0) return null;
  const all = `This and ${countOf(later.length, noun).replace(' ', ' later ')}`;
  const following = moves ? `${all} move to the new day and time.` : `${all} change.`;
  return (
    <Column gap="xs">
      <Segments
        label="What to change"
        options={SCOPES}
        value={value}
        onChange={onChange}
        disabled={unanswered}
      />
      <Text variant="small" color="muted" centered aria-live="polite">
        {value === 'this' ? `Only this ${noun} changes.` : following}
      </Text>
    </Column>
  );
}
