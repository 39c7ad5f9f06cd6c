import type { ReactNode } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { selectPlaces } from '../../redux/places/selectors';
import { Chips } from '../ui/Chips';
import { Field } from '../ui/Field';

interface Props {
  /** Blank for none. */
  placeId: string;
  onChange: (placeId: string) => void;
  /** Offers no place as a choice. */
  optional?: boolean;
  hint?: string;
  error?: string;
}

/** Nothing is shown in a practice that has no places. */
export function PlaceChooser({ placeId, onChange, optional, hint, error }: Props): ReactNode {
  const options = useAppSelector(selectPlaces).map(({ id, name }) => ({ value: id, label: name }));
  if (options.length === 0) return null;
  return (
    <Field label="Place" hint={hint} error={error}>
      <Chips
        label="Place"
        options={optional ? [...options, { value: '', label: 'None' }] : options}
        value={placeId}
        onChange={onChange}
      />
    </Field>
  );
}
