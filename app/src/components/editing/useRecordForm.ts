import type { RecordOf, Resource } from '@wellness/core';
import pick from 'lodash/pick';
import { useState } from 'react';
import type * as z from 'zod';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { latestRecord } from '../../redux/sync/catchUp';
import { newId } from '../../utils/device/newId';
import { UNREACHABLE } from '../../utils/http/transport';
import { ChangedElsewhere, differences, holds, RecordSaver } from '../../utils/recordSaver';
import { useLeaveGuard } from '../frame/LeaveGuard';
import { parseValues, useForm, type Form, type FormOptions } from './useForm';

interface Options<R extends Resource, Values, Schema extends z.ZodType, Stored = RecordOf<R>> extends Omit<
  FormOptions<Values, Schema>,
  'initial' | 'submit'
> {
  resource: R;
  /** Starts the sentence "… changed elsewhere". */
  subject: string;
  /** Left out when the form creates one. */
  record: Stored | undefined;
  valuesOf: (record: Stored | undefined) => Values;
  /** What was typed before the app was last closed. */
  resumed?: Partial<Values>;
  create?: (fields: z.output<Schema> & { id: string }) => Promise<Stored>;
  /** Takes the save over if it gives a promise, for a form that can also make several records at once. */
  saveInstead?: (fields: z.output<Schema> & { id: string }) => Promise<unknown> | undefined;
  update: (from: Stored, changes: Partial<z.output<Schema>>, fields: z.output<Schema>) => Promise<Stored>;
  /** Says what another device saved, where the form's text fields cannot show it. */
  describe?: (latest: Stored, before: Stored | undefined) => string | undefined;
  /** Puts the user's changes on top of another device's, where whole fields are too coarse for that. */
  combine?: (typed: Values, before: Values, latest: Values) => Values;
  /** Defaults to going back. */
  onSaved?: (record: Stored) => void | Promise<void>;
}

export type RecordForm<Values> = Form<Values> & { id: string };

/** A form that creates or edits one record, and stays right when replies are lost or another device writes too. */
export function useRecordForm<R extends Resource, Values extends object, Schema extends z.ZodType<object>>(
  options: Options<R, Values, Schema>,
): RecordForm<Values> {
  type Stored = RecordOf<R>;
  const { resource, subject, record, valuesOf, resumed, create, update, describe, combine, onSaved } =
    options;
  const dispatch = useAppDispatch();
  const { leave } = useLeaveGuard();
  const [{ id, opened, initial, saver, touched }] = useState(() => ({
    // Every try sends the same id, so a lost reply cannot double the record.
    id: (record as { id: string } | undefined)?.id ?? newId(),
    opened: record,
    initial: { ...valuesOf(record), ...resumed },
    saver: new RecordSaver<Stored, z.output<Schema>>(record),
    touched: new Set(Object.keys(resumed ?? {})),
  }));
  const [savedElsewhere, setSavedElsewhere] = useState<Partial<Values>>({});

  const form = useForm({
    ...options,
    initial,
    submit: (fields, revise) =>
      options.saveInstead?.({ ...fields, id }) ??
      saver
        .save(fields, {
          create: () => create?.({ ...fields, id }) ?? Promise.reject(new Error('This does not exist.')),
          update: (from, changes) => update(from, changes, fields),
          latest: () => dispatch(latestRecord(resource, id)),
        })
        .then(onSaved ?? (() => leave()), (failure: unknown) => {
          if (!(failure instanceof ChangedElsewhere)) throw failure;
          const { before, latest } = failure as ChangedElsewhere<Stored>;
          const [was, is] = [valuesOf(before), valuesOf(latest)];
          setSavedElsewhere(pick(differences(is, was), [...touched]));
          revise((typed) => combine?.(typed, was, is) ?? { ...is, ...pick(typed, [...touched]) });
          const theirs = describe?.(latest, before);
          throw new Error(
            `${subject} changed elsewhere${theirs ? `: ${theirs}` : ''}. Check your changes, and save again.`,
          );
        }),
  });

  // Sync shows whether a save whose answer was lost got through.
  const wasSaved = useAppSelector(({ records }) => {
    const stored = form.unanswered && (records[resource][id] as Stored | undefined);
    const request = stored && stored !== opened && parseValues(options, form.values).data;
    return !!request && holds(stored, request);
  });
  const set = (changes: Partial<Values>): void => {
    for (const field of Object.keys(changes)) touched.add(field);
    form.set(changes);
  };
  return {
    ...form,
    id,
    set,
    dirty: (form.dirty || !!resumed) && !wasSaved,
    failure:
      wasSaved && form.failure?.startsWith(UNREACHABLE.message)
        ? `${UNREACHABLE.message} just then, but it was saved.`
        : form.failure,
    text: (field) => ({
      ...form.text(field),
      onChangeText: (text) => set({ [field]: text } as Partial<Values>),
      ...(field in savedElsewhere && { hint: `Saved elsewhere: “${savedElsewhere[field]}”` }),
    }),
  };
}
