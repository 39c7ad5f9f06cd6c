import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { View } from './elements';
import { isTextLarge } from './isTextLarge';
import { Column, Row } from './Layout';
import { ListRow } from './ListRow';
import { space } from './theme';

interface Props extends ComponentProps<typeof ListRow> {
  /** One short button. Longer ones are children, and go beneath. */
  beside?: ReactNode;
}

/** A row with buttons of its own. They lie outside it, since a button cannot hold another. */
export function ActionRow({ beside: short, children, ...row }: PropsWithChildren<Props>): ReactNode {
  const [beside, lowered] = isTextLarge() ? [null, short] : [short, null];
  return (
    <View>
      <Row gap="xxs">
        <Column grow>
          <ListRow trailing={beside ? false : undefined} {...row} />
        </Column>
        {!!beside && <View style={styles.beside}>{beside}</View>}
      </Row>
      {!!(children || lowered) && (
        <Row wrap gap="sm" style={styles.beneath}>
          {children}
          {lowered}
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { maxWidth: '50%', marginLeft: -space.md, paddingRight: space.md, paddingVertical: space.sm },
  beneath: {
    justifyContent: 'flex-end',
    marginTop: -space.xs,
    paddingHorizontal: space.md,
    paddingBottom: space.md,
  },
});
