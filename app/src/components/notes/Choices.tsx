import type { ReactNode } from 'react';
import { Row } from '../ui/Layout';
import { useRevealed } from '../ui/RevealingScroll';
import { Text } from '../ui/Text';
import { MIN_TARGET, radius, space, themedStyles } from '../ui/theme';
import { Touchable } from '../ui/Touchable';

export interface Choice {
  label: string;
  choose: () => void;
}

/** Things to add to a note. They look like chips, but none stays chosen. */
export function Choices({ label, choices }: { label: string; choices: Choice[] }): ReactNode {
  const styles = useStyles();
  // The choices open below a field, where the keyboard may be.
  const ref = useRevealed(label);
  return (
    <Row ref={ref} collapsable={false} wrap gap="sm" role="group" aria-label={label}>
      {choices.map((choice, index) => (
        <Touchable key={index} onPress={() => choice.choose()} style={styles.choice}>
          <Text variant="label" color="accent">
            {choice.label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  choice: {
    minHeight: MIN_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.accentSoft,
  },
}));
