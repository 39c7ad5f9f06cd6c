import { useSyncExternalStore, type ReactNode } from 'react';
import { updates } from '../../utils/device/updates';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { space, themedStyles } from '../ui/theme';

/** Only the tabs show it, so that no form is open when the page reloads. Drafts of notes are stored as they are typed. */
export function UpdateBanner(): ReactNode {
  const styles = useStyles();
  if (!useSyncExternalStore(updates.watch, updates.isReady)) return null;
  return (
    <Row gap="xs" role="status" style={styles.banner}>
      <Text variant="label" color="accent">
        A new version is ready.
      </Text>
      <Button label="Update" variant="plain" onPress={updates.apply} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { justifyContent: 'center', paddingHorizontal: space.sm, backgroundColor: colors.accentSoft },
}));
