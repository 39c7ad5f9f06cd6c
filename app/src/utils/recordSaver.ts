import isEmpty from 'lodash/isEmpty';
import isEqual from 'lodash/isEqual';
import pickBy from 'lodash/pickBy';
import type { ApiFailure } from '../types/api';
import { mayHaveHappened } from './http/failures';

/** The fields whose values the record does not have. */
export function differences<Fields extends object>(fields: Fields, record: object): Partial<Fields> {
  return pickBy(
    fields,
    (value, name) => value !== undefined && !isEqual(value, record[name as keyof object]),
  ) as Partial<Fields>;
}

export const holds = (record: object, fields: object): boolean => isEmpty(differences(fields, record));

export class ChangedElsewhere<Stored> extends Error {
  constructor(
    readonly before: Stored | undefined,
    readonly latest: Stored,
  ) {
    super('Changed elsewhere');
  }
}

export interface RecordCalls<Stored, Fields> {
  /** Sends the same id each time, so a repeat gives what the first try stored. */
  create: () => Promise<Stored>;
  /** Sends the version of `from`. */
  update: (from: Stored, changes: Partial<Fields>) => Promise<Stored>;
  latest: () => Promise<Stored | undefined>;
}

/**
 * Saves one form's record, however many tries that takes. A save resolves only when the server holds exactly the
 * fields given, and never overwrites another device's change without first rejecting with `ChangedElsewhere`.
 */
export class RecordSaver<Stored extends object, Fields extends object> {
  /** What was sent without an answer. Any of it may be stored, or may still arrive. */
  private unanswered: Fields[] = [];

  constructor(private base: Stored | undefined) {}

  async save(fields: Fields, calls: RecordCalls<Stored, Fields>): Promise<Stored> {
    for (;;) {
      const before = this.base;
      const { stored, written } = await this.send(fields, calls).catch((failure: ApiFailure) => {
        if (mayHaveHappened(failure)) this.unanswered.push(fields);
        throw failure;
      });
      const latest = stored ?? (await calls.latest());
      if (!latest)
        throw { code: 'not_found', message: 'This has been deleted on another device.' } satisfies ApiFailure;
      const isOwnTry = this.unanswered.some((tried) => holds(latest, tried));
      // The record exists, or its version has moved on, so no earlier try can still land.
      [this.base, this.unanswered] = [latest, []];
      if (written || holds(latest, fields)) return latest;
      if (!isOwnTry) throw new ChangedElsewhere(before, latest);
    }
  }

  private async send(
    fields: Fields,
    calls: RecordCalls<Stored, Fields>,
  ): Promise<{ stored?: Stored; written?: boolean }> {
    const isFirstTry = this.unanswered.length === 0;
    if (!this.base) return { stored: await calls.create(), written: isFirstTry };
    const changes = differences(fields, this.base);
    // After an unanswered try even an empty update is sent, since its new version shuts that try out.
    if (isEmpty(changes) && isFirstTry) return {};
    return calls.update(this.base, changes).then(
      (stored) => ({ stored, written: true }),
      (failure: ApiFailure) => (failure.code === 'version_conflict' ? {} : Promise.reject(failure)),
    );
  }
}
