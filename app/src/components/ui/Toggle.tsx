import type { ReactNode } from 'react';
import { View } from './elements';
import { Column } from './Layout';
import { Text } from './Text';
import { MIN_TARGET, space, themedStyles, useColors } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the control, since a switch alone is too small for a thumb. */
export function Toggle({ label, hint, value, onChange, disabled }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column grow gap="xxs">
        <Text variant="strong">{label}</Text>
        {!!hint && (
          <Text variant="small" color="muted">
            {hint}
          </Text>
        )}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, { backgroundColor: value ? colors.onAccent : colors.surface }]} />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: MIN_TARGET },
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: 11 },
}));
