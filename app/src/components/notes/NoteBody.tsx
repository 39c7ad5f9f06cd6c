import { foldText, writtenText, type NoteContent } from '@wellness/core';
import { createContext, use, type ReactNode } from 'react';
import { formatValue } from '../../utils/format/measures';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { radius, space, themedStyles } from '../ui/theme';

/** What is being searched for, which the notes below it mark. */
export const SearchedContext = createContext('');

function Marked({ text }: { text: string }): ReactNode {
  const styles = useStyles();
  const sought = foldText(use(SearchedContext)).split(' ').filter(Boolean);
  if (sought.length === 0) return text;
  return text.split(/(\s+)/).map((word, index) =>
    sought.some((each) => foldText(word).includes(each)) ? (
      <Text key={index} variant="strong" style={styles.found}>
        {word}
      </Text>
    ) : (
      word
    ),
  );
}

export function NoteBody({ note, dimmed }: { note: NoteContent; dimmed?: boolean }): ReactNode {
  const styles = useStyles();
  const text = writtenText(note);
  const color = dimmed ? 'muted' : 'text';
  return (
    <Column gap="sm">
      {text !== '' && (
        <Text selectable color={color}>
          <Marked text={text} />
        </Text>
      )}
      {note.measures.length > 0 && (
        <Row wrap gap="xs">
          {note.measures.map(({ name, value, unit }, index) => (
            <Text key={index} selectable variant="small" color={color} style={styles.measure}>
              {name}:{' '}
              <Text variant="label" color={color}>
                {formatValue(value, unit)}
              </Text>
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  found: { backgroundColor: colors.warningSoft },
  measure: {
    backgroundColor: colors.sunken,
    borderRadius: radius.sm,
    overflow: 'hidden',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
  },
}));
