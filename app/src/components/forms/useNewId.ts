import { useState } from 'react';
import { newId } from '../../utils/device/newId';

/** The id of the record that a form creates. Every try sends the same one, so a lost reply cannot double it. */
export function useNewId(): [id: string, startAnother: () => void] {
  const [id, setId] = useState(() => newId());
  return [id, () => setId(newId())];
}
