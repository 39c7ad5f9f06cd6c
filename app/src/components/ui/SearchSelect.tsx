import { searchKeyOf, searchMatcher } from '@wellness/core';
import { useState, type ReactNode } from 'react';
import { EmptyState } from './EmptyState';
import { Field, useInputStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { LongList } from './LongList';
import { Modal } from './Modal';
import type { Option } from './RadioGroup';
import { Screen } from './Screen';
import { SearchBox } from './SearchBox';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldProps {
  value: string;
  describe: (value: string) => string;
  listOptions: () => Option<string>[];
  onChange: (value: string) => void;
}

function OptionList({
  label,
  value,
  listOptions,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const [query, setQuery] = useState('');
  const [options] = useState(() =>
    listOptions().map((option) => ({
      ...option,
      key: searchKeyOf(`${option.label} ${option.detail} ${option.value}`),
    })),
  );
  const matches = searchMatcher(query);
  return (
    <Screen
      title={label}
      onBack={onClose}
      ownScroll
      toolbar={<SearchBox label="Search" value={query} onChangeText={setQuery} />}
    >
      <LongList
        items={options.filter(({ key }) => matches(key))}
        keyOf={(option) => option.value}
        view={query}
        empty={
          <EmptyState icon="search" title="No match" message="Try another spelling or a shorter word." />
        }
        renderItem={(item) => (
          <ListRow
            title={item.label}
            detail={item.detail}
            trailing={item.value === value && <Icon name="check" color="accent" />}
            onPress={() => {
              onChange(item.value);
              onClose();
            }}
          />
        )}
      />
    </Screen>
  );
}

/** One choice from a list that is too long to scan. */
export function SearchSelect(props: Props): ReactNode {
  const styles = useInputStyles();
  const [open, setOpen] = useState(false);
  const shown = props.value ? props.describe(props.value) : 'Choose…';
  const close = (): void => setOpen(false);
  return (
    <Field {...props}>
      <Touchable
        aria-label={`${props.label}: ${shown}`}
        onPress={() => setOpen(true)}
        style={[styles.box, styles.picker, !!props.error && styles.invalid]}
      >
        <Text>{shown}</Text>
        <Icon name="chevron-down" />
      </Touchable>
      {open && (
        <Modal aria-label={props.label} onRequestClose={close}>
          <OptionList {...props} onClose={close} />
        </Modal>
      )}
    </Field>
  );
}
