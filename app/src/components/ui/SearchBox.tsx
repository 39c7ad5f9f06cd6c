import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { View } from './elements';
import { useInputStyles } from './Field';
import { Icon } from './Icon';
import { InputContext } from './TextField';
import { MIN_TARGET, space, useColors } from './theme';

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchBox({ label, value, onChangeText }: Props): ReactNode {
  const { Input } = use(InputContext);
  const inputStyles = useInputStyles();
  const colors = useColors();
  return (
    <View style={styles.frame}>
      <Input
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChangeText}
        autoCorrect={false}
        enterKeyHint="search"
        style={[inputStyles.box, inputStyles.text, styles.input]}
      />
      <View style={styles.icon}>
        <Icon name="search" size={18} />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <IconButton label="Clear search" icon="x" onPress={() => onChangeText('')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { paddingLeft: space.xxl, paddingRight: MIN_TARGET },
  icon: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
