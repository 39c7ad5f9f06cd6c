import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles } from './theme';

export function ProgressBar({ label, percent }: { label: string; percent: number }): ReactNode {
  const styles = useStyles();
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.done, { width: `${Math.max(2, percent)}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.round, backgroundColor: colors.accentSoft },
  done: { height: 8, borderRadius: radius.round, backgroundColor: colors.accent },
}));
