import type { ReactNode } from 'react';
import { useOffline } from '../../redux/hooks';
import { Notice } from '../ui/Notice';
import { Toggle } from '../ui/Toggle';
import { useInstantSetting } from './useInstantSetting';

interface Props {
  label: string;
  hint?: string;
  value: boolean;
  save: (value: boolean) => Promise<unknown>;
}

export function InstantToggle({ value, save, ...toggle }: Props): ReactNode {
  const offline = useOffline();
  const { values, change, failure } = useInstantSetting({ value }, (changes) => save(!!changes.value));
  return (
    <>
      <Toggle {...toggle} disabled={offline} value={values.value} onChange={(on) => change({ value: on })} />
      <Notice urgent message={failure} />
    </>
  );
}
