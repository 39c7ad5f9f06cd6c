import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import { useState } from 'react';
import type * as z from 'zod';
import type { ApiFailure } from '../../types/api';
import { newId } from '../../utils/device/newId';
import { useForm, type Form, type FormOptions } from './useForm';

interface Options<Stored, Values, Schema extends z.ZodType> extends Omit<
  FormOptions<Values, Schema>,
  'initial' | 'submit'
> {
  /** Left out when the form creates one. */
  record: Stored | undefined;
  valuesOf: (record: Stored | undefined) => Values;
  create: (fields: z.output<Schema> & { id: string }) => Promise<Stored>;
  update: (from: Stored, changes: Partial<z.output<Schema>>) => Promise<Stored>;
  /** For records that have versions. */
  reload?: (id: string) => Promise<Stored>;
  onSaved: (record: Stored) => void;
}

/** Only what was changed is sent, so that other devices' changes to other fields stand. */
export function differences<Fields extends object>(fields: Fields, record: object): Partial<Fields> {
  return pickBy(
    fields,
    (value, name) => value !== undefined && value !== record[name as keyof object],
  ) as Partial<Fields>;
}

/** A form that creates or edits one record, and stays right when replies are lost or another device writes too. */
export function useRecordForm<
  Stored extends { id: string },
  Values extends object,
  Schema extends z.ZodType<object>,
>(options: Options<Stored, Values, Schema>): Form<Values> & { id: string } {
  const { record, valuesOf, create, update, reload, onSaved } = options;
  // Every try sends the same id, so a lost reply cannot double the record.
  const [id] = useState(() => record?.id ?? newId());
  const [base, setBase] = useState(record);
  const [savedElsewhere, setSavedElsewhere] = useState<Partial<Values>>({});
  const [initial] = useState(() => valuesOf(record));

  const form = useForm({
    ...options,
    initial,
    async submit(fields, typed, set) {
      // A repeated create returns what the first try stored. Whatever was typed since follows as an update.
      const from = base ?? (await create({ ...fields, id }));
      const changes = differences(fields, from);
      if (isEmpty(changes)) return onSaved(from);
      const saved = await update(from, changes).catch(async (failure: ApiFailure) => {
        if (failure.code !== 'version_conflict' || !reload) throw failure;
        const latest = await reload(id);
        if (isEmpty(differences(changes, latest))) return latest;
        const mine = Object.keys(changes);
        setBase(latest);
        setSavedElsewhere(pick(differences(valuesOf(latest), valuesOf(from)), mine));
        set({ ...valuesOf(latest), ...pick(typed, mine) });
        throw new Error(
          `${failure.message}. It is reloaded, with your changes on top. Check it and save again.`,
        );
      });
      onSaved(saved);
    },
  });

  return {
    ...form,
    id,
    text: (field) => ({
      ...form.text(field),
      ...(field in savedElsewhere && { hint: `Saved elsewhere: “${savedElsewhere[field]}”` }),
    }),
  };
}
