import { dialledPartsOf, samePhoneAs, type Client } from '@wellness/core';
import type { ReactNode } from 'react';
import { useApi, useAppSelector } from '../../redux/hooks';
import { selectCountry } from '../../redux/practice/selectors';
import { ActionButton } from '../editing/ActionButton';
import { Card } from '../ui/Card';
import { Detail } from '../ui/Detail';

/** The phone typed with an online booking, if the record has another. Anyone can type one, so it never replaces that unasked. */
export function BookedPhone({ phone, client }: { phone: string; client: Client }): ReactNode {
  const api = useApi();
  const isSame = samePhoneAs(dialledPartsOf(phone).number, useAppSelector(selectCountry));
  if (client.phone && isSame(dialledPartsOf(client.phone).number)) return null;
  return (
    <Card>
      <Detail label="Phone given with this booking" value={phone} />
      <Detail label="Phone on record" value={client.phone ?? 'None'} />
      <ActionButton
        label="Update the record"
        variant="soft"
        action={() => api('updateClient', { id: client.id, version: client.version, phone })}
      />
    </Card>
  );
}
