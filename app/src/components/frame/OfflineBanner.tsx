import type { ReactNode } from 'react';
import { useOffline } from '../../redux/hooks';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { space, themedStyles } from '../ui/theme';

export function OfflineBanner(): ReactNode {
  const styles = useStyles();
  if (!useOffline()) return null;
  return (
    <Row gap="sm" role="status" style={styles.banner}>
      <Icon name="cloud-off" color="warning" size={16} />
      <Text variant="label" color="warning" maxFontSizeMultiplier={1.3}>
        Offline — showing saved data
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  banner: { justifyContent: 'center', padding: space.sm, backgroundColor: colors.warningSoft },
}));
