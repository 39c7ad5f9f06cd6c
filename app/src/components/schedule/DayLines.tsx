import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { selectCaptionOf } from '../../redux/classes/captions';
import { useAppSelector } from '../../redux/hooks';
import type { DayEntry } from '../../utils/schedule/classEntries';
import { useServiceEdges } from '../services/ServiceMark';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';
import { lookOfEntry, useEntryGrounds } from './entryLook';

const MAX_LINES = 4;

/** What a day holds, in its box of a wide month. */
export function DayLines({ entries, timeOff }: { entries: DayEntry[]; timeOff?: string }): ReactNode {
  const grounds = useEntryGrounds();
  const edges = useServiceEdges();
  const captionOf = useAppSelector(selectCaptionOf);
  const room = MAX_LINES - (timeOff ? 1 : 0);
  const named = entries.length > room ? entries.slice(0, room - 1) : entries;
  const line = { variant: 'caption', numberOfLines: 1, allowFontScaling: false } as const;
  return (
    <>
      {!!timeOff && (
        <Text {...line} color="muted" style={styles.line}>
          {timeOff}
        </Text>
      )}
      {named.map((entry, index) => {
        const { title, color } = captionOf(entry);
        const look = [grounds[lookOfEntry(entry).tone], edges[color ?? '']];
        return (
          <Text key={index} {...line} style={[styles.line, styles.entry, look]}>
            {title}
          </Text>
        );
      })}
      {named.length < entries.length && (
        <Text {...line} color="muted" style={styles.line}>
          {entries.length - named.length} more
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', marginHorizontal: space.xxs, marginBottom: space.xxs, paddingLeft: space.xs },
  entry: { borderRadius: 3 },
});
