import type { ReactNode } from 'react';
import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { Text } from './Text';
import { MIN_TARGET, radius, space, themedStyles } from './theme';

export function Chips<Value extends string | number>(props: ChoiceProps<Value>): ReactNode {
  return (
    <RadioGroup {...props} styles={useStyles()}>
      {({ label, detail }, chosen) => (
        <>
          <Text variant="label" color={chosen ? 'onAccent' : 'text'} centered={!detail}>
            {label}
          </Text>
          {!!detail && (
            <Text variant="small" color={chosen ? 'onAccent' : 'muted'}>
              {detail}
            </Text>
          )}
        </>
      )}
    </RadioGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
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
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
