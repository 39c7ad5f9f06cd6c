import type { ReactNode } from 'react';
import { RadioGroup, type ChoiceProps } from './RadioGroup';

import { Text } from './Text';
import { MIN_TARGET, radius, space, themedStyles } from './theme';

/** Switches between views of the same thing. */
export function Segments<Value extends string>(props: ChoiceProps<Value>): ReactNode {
  return (
    <RadioGroup {...props} styles={useStyles()}>
      {({ label }, chosen) => (
        <Text
          variant="label"
          color={chosen ? 'accent' : 'muted'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {label}
        </Text>
      )}
    </RadioGroup>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { flexDirection: 'row', borderRadius: radius.md, backgroundColor: colors.sunken },
  option: {
    flexGrow: 1,
    minHeight: MIN_TARGET,
    paddingHorizontal: space.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    borderWidth: 3,
    borderColor: colors.sunken,
  },
  chosen: { backgroundColor: colors.surface },
}));
