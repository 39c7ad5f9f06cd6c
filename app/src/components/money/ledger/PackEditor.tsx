import type { Pack } from '@wellness/core';
import xor from 'lodash/xor';
import type { ReactNode } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectUsualPacks } from '../../../redux/money/ledger/selectors';
import { selectCurrency } from '../../../redux/practice/selectors';
import { selectServices } from '../../../redux/services/selectors';
import type { ScreenProps } from '../../../types/navigation';
import { formatCount, formatMoney } from '../../../utils/format/amounts';
import { nameOfPack } from '../../../utils/format/payments';
import { FormScreen } from '../../editing/FormScreen';
import type { Form } from '../../editing/useForm';
import { MissingScreen } from '../../frame/screens';
import { Card } from '../../ui/Card';
import { Chips } from '../../ui/Chips';
import { ClearableDateField } from '../../ui/ClearableDateField';
import { Column } from '../../ui/Layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { Toggle } from '../../ui/Toggle';
import { AmountField } from '../payments/AmountField';
import { packValuesOf, usePackForm, type PackValues } from './usePackForm';

function UsualPacks({ form }: { form: Form<PackValues> }): ReactNode {
  const usual = useAppSelector(selectUsualPacks);
  const services = useAppSelector((state) => state.records.services);
  if (usual.length === 0) return null;
  const fillFrom = (id: string): void => {
    const { name, visits, priceMinor, serviceIds } = packValuesOf(usual.find((pack) => pack.id === id));
    form.set({ name, visits, priceMinor, serviceIds: serviceIds?.filter((each) => services[each]) ?? null });
  };
  return (
    <Chips
      label="Packs sold before"
      options={usual.map((pack) => ({
        value: pack.id,
        label: nameOfPack(pack),
        detail: `${formatCount(pack.visits, 'visit')} · ${formatMoney(pack.priceMinor, pack.currency)}`,
      }))}
      value={usual.find(({ name }) => name === form.values.name)?.id}
      onChange={fillFrom}
    />
  );
}

function EligibleServices({ form }: { form: Form<PackValues> }): ReactNode {
  const { serviceIds } = form.values;
  const services = useAppSelector(selectServices).filter(
    ({ id, archived }) => !archived || serviceIds?.includes(id),
  );
  return (
    <Column gap="sm">
      <Toggle
        label="For any service"
        value={serviceIds === null}
        onChange={(any) => form.set({ serviceIds: any ? null : [] })}
      />
      {serviceIds && (
        <Card>
          {services.map(({ id, name }) => (
            <Toggle
              key={id}
              label={name}
              value={serviceIds.includes(id)}
              onChange={() => form.set({ serviceIds: xor(serviceIds, [id]) })}
            />
          ))}
        </Card>
      )}
      <Notice message={form.errorOf('serviceIds')} />
    </Column>
  );
}

function PackEditor({ pack, clientId }: { pack?: Pack; clientId: string }): ReactNode {
  const currency = useAppSelector((state) => pack?.currency ?? selectCurrency(state));
  const name = useAppSelector((state) => state.records.clients[clientId]?.fullName);
  const form = usePackForm(pack, clientId, currency);
  const { opening, expiresOn } = form.values;
  return (
    <FormScreen title={pack ? 'Edit pack' : 'Sell a pack'} form={form} submitLabel="Save">
      <Column gap="lg">
        <Text variant="title">{name}</Text>
        {!pack && <UsualPacks form={form} />}
        <TextField
          label="Name"
          required
          hint="On the receipt, such as “Five massages”."
          {...form.text('name')}
        />
        <TextField
          label={opening && !pack ? 'Visits left' : 'Visits'}
          required
          inputMode="numeric"
          hint={pack && `${pack.visits - pack.visitsLeft} used so far.`}
          {...form.text('visits')}
        />
        {!opening && (
          <AmountField
            label="Price"
            required
            currency={currency}
            hint="For all its visits. It is owed until you record its payment."
            {...form.text('priceMinor')}
          />
        )}
        <ClearableDateField
          label="Last day"
          hint="Leave it empty if the pack does not expire."
          error={form.errorOf('expiresOn')}
          value={expiresOn}
          onChange={(date) => form.set({ expiresOn: date })}
        />
        <EligibleServices form={form} />
        {!pack && (
          <Toggle
            label="Sold before you used this app"
            hint="Enter what is left of it. It is neither owed nor income."
            value={opening}
            onChange={(on) => form.set({ opening: on })}
          />
        )}
      </Column>
    </FormScreen>
  );
}

export function NewPackScreen({ route }: ScreenProps<'NewPack'>): ReactNode {
  const client = useAppSelector((state) => state.records.clients[route.params.clientId]);
  return client ? <PackEditor clientId={client.id} /> : <MissingScreen noun="client" />;
}

export function EditPackScreen({ route }: ScreenProps<'EditPack'>): ReactNode {
  const pack = useAppSelector((state) => state.records.packs[route.params.id]);
  return pack?.clientId ? <PackEditor pack={pack} clientId={pack.clientId} /> : <MissingScreen noun="pack" />;
}
