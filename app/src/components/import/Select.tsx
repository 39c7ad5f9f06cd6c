import type { ReactNode } from 'react';
import type { Option } from '../ui/RadioGroup';
import { SearchSelect } from '../ui/SearchSelect';

interface Props<Value> {
  label: string;
  hint?: string;
  options: Option<Value>[];
  /** A value that is not among the options is shown as it is. */
  value: string;
  onChange: (value: Value) => void;
}

export function Select<Value extends string>({ options, onChange, ...field }: Props<Value>): ReactNode {
  return (
    <SearchSelect
      {...field}
      describe={(value) => options.find((option) => option.value === value)?.label ?? value}
      listOptions={() => options}
      onChange={(value) => onChange(value as Value)}
    />
  );
}
