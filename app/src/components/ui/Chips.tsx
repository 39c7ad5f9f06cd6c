import memoize from 'lodash/memoize';
import { useState, type ReactNode } from 'react';
import { Dimensions, PixelRatio, StyleSheet, View, type ViewStyle } from 'react-native';
import { RadioGroup, type ChoiceProps, type Option } from './RadioGroup';
import { Text } from './Text';
import { MIN_TARGET, radius, readableColumn, space, themedStyles } from './theme';

const GAP = space.sm;
const CHARACTER_WIDTH = 7.5;
// Quarter hours line up in columns of four or eight.
const GRID_COLUMNS = [8, 4, 3, 2];

interface Props<Value> extends ChoiceProps<Value> {
  /** The chips then fill their rows evenly, with fewer to a row where their text needs the room. */
  perRow?: number;
  /** Goes before a chip's label. */
  markOf?: (value: Value) => ReactNode;
}

/** With a `size`, the chips' text is centred. */
function SizedChips<Value extends string | number>({
  size,
  markOf,
  ...props
}: Props<Value> & { size?: ViewStyle }): ReactNode {
  const styles = useStyles();
  const shape = size ?? (markOf && styles.marked);
  return (
    <RadioGroup {...props} styles={shape ? { ...styles, option: [styles.option, shape] } : styles}>
      {({ value, label, detail }, chosen) => (
        <>
          {markOf?.(value)}
          <Text variant="label" color={chosen ? 'onAccent' : 'text'} centered={!detail || !!size}>
            {label}
          </Text>
          {!!detail && (
            <Text variant="small" color={chosen ? 'onAccent' : 'muted'} centered={!!size}>
              {detail}
            </Text>
          )}
        </>
      )}
    </RadioGroup>
  );
}

export function Chips<Value extends string | number>({ perRow, ...props }: Props<Value>): ReactNode {
  const even = { flexGrow: 1, minWidth: `${90 / (perRow ?? 1)}%`, paddingHorizontal: space.xs } as const;
  return <SizedChips {...props} size={perRow ? even : undefined} />;
}

function cellWidth(rowWidth: number, options: readonly Option<unknown>[]): number {
  const longest = Math.max(...options.flatMap(({ label, detail = '' }) => [label.length, detail.length]));
  const needed = Math.max(MIN_TARGET, longest * CHARACTER_WIDTH * PixelRatio.getFontScale() + space.sm);
  const widths = GRID_COLUMNS.map((columns) => Math.floor((rowWidth + GAP) / columns) - GAP);
  return widths.find((width) => width >= needed) ?? rowWidth;
}

// A browser applies a style sheet's entry faster than a style made while drawing.
const cellOf = memoize(
  (width: number) => StyleSheet.create({ cell: { width, minWidth: 0, paddingHorizontal: 0 } }).cell,
);

/** Chips of one width, in columns that line up however many there are. */
export function ChipGrid<Value extends string | number>(props: ChoiceProps<Value>): ReactNode {
  // Starts as a screen's usual width, so that measuring seldom draws the chips again.
  const [rowWidth, setRowWidth] = useState(
    Math.min(Dimensions.get('window').width, readableColumn.maxWidth) - 2 * space.lg,
  );
  return (
    // A covered screen measures 0 in a browser.
    <View onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width || rowWidth)}>
      <SizedChips {...props} size={cellOf(cellWidth(rowWidth, props.options))} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  option: {
    minHeight: MIN_TARGET,
    minWidth: 83,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  marked: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
