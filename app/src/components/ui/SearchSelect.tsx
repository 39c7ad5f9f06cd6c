import { foldText, wordsMatcher } from '@wellness/core';
import noop from 'lodash/noop';
import { useEffect, useState, type ReactNode } from 'react';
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
import { InputContext, PLAIN_INPUT } from './TextField';
import { Touchable } from './Touchable';

type Search = (query: string) => Option<string>[];

interface Props extends FieldProps {
  value: string;
  describe: (value: string) => string;
  listOptions: () => Option<string>[];
  /** A search that knows more than the options' own words. It takes over once it has loaded. */
  loadSearch?: () => Promise<Search>;
  onChange: (value: string) => void;
}

function searchByWords(options: Option<string>[]): Search {
  return (query) => {
    const matches = wordsMatcher(query);
    return options.filter(({ label, detail = '' }) => matches(foldText(`${label} ${detail}`)));
  };
}

function OptionList({
  label,
  value,
  listOptions,
  loadSearch,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const [query, setQuery] = useState('');
  const [search, setSearch] = useState(() => searchByWords(listOptions()));
  useEffect(() => {
    // A browser without a connection cannot load it, and keeps the search by words.
    loadSearch?.().then((loaded) => setSearch(() => loaded), noop);
  }, [loadSearch]);
  return (
    <Screen
      title={label}
      onBack={onClose}
      ownScroll
      toolbar={<SearchBox label="Search" value={query} onChangeText={setQuery} />}
    >
      <LongList
        items={search(query)}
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
          {/* Opened from a sheet, the list covers it, so its search must not move the sheet. */}
          <InputContext value={PLAIN_INPUT}>
            <OptionList {...props} onClose={close} />
          </InputContext>
        </Modal>
      )}
    </Field>
  );
}
