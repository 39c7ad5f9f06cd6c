import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { watchForeground } from '../../utils/device/foreground';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** For a list that is worked through by leaving it and coming back. */
  staysOpen?: boolean;
}

/** Shows its children on request. It folds again once the screen is left, since a client may see it next. */
export function FoldedRow({ staysOpen, children, ...row }: PropsWithChildren<Props>): ReactNode {
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  useEffect(() => {
    if (!open || staysOpen) return undefined;
    const fold = (): void => setOpen(false);
    const stops = [navigation.addListener('blur', fold), watchForeground(fold)];
    return () => stops.forEach((stop) => stop());
  }, [open, staysOpen, navigation]);
  return (
    <View>
      <ListRow
        {...row}
        trailing={
          <Text variant="strong" color="accent">
            {open ? 'Hide' : 'Show'}
          </Text>
        }
        onPress={() => setOpen(!open)}
      />
      {open && children}
    </View>
  );
}
