import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { RowGroup } from './Card';

const STEP = 20;

interface Props<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  first?: number;
}

/** The first few rows of a list that shares its screen with others, and more on request. */
export function GrowingList<Item>({ items, renderItem, first = 5 }: Props<Item>): ReactNode {
  const [asked, setAsked] = useState(first);
  if (items.length === 0) return null;
  // One last row takes the room that its button would.
  const shown = items.length > asked + 1 ? asked : items.length;
  return (
    <RowGroup>
      {items.slice(0, shown).map((item) => renderItem(item))}
      {items.length > shown && (
        <Button
          label={`Show more (${items.length - shown})`}
          variant="plain"
          onPress={() => setAsked(shown + STEP)}
        />
      )}
    </RowGroup>
  );
}
