import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { View } from './elements';
import { RequiredMark } from './Field';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { radius, space, themedStyles } from './theme';

export function Card({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return <Column style={[styles.card, styles.padded]}>{children}</Column>;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with lines between them. */
export function RowGroup({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children).flatMap((row, index) =>
        index === 0 ? [row] : [<Divider key={`line${index}`} />, row],
      )}
    </View>
  );
}

export function Section({
  title,
  required,
  action,
  children,
}: PropsWithChildren<{ title: string; required?: boolean; action?: ReactNode }>): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="sm">
      <Row wrap style={styles.heading}>
        <Text variant="title" role="heading" aria-level={2}>
          {title}
          {required && <RequiredMark />}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.line,
  },
  padded: { padding: space.lg },
  divider: { height: 1, backgroundColor: colors.line, marginHorizontal: space.lg },
  heading: { rowGap: 0, justifyContent: 'space-between' },
}));
