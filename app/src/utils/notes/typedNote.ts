import {
  measureKey,
  measureValueText,
  noteContentFields,
  noteContentOf,
  parseMeasureValue,
  tidyText,
  withUnit,
  writtenText,
  type MeasureKind,
  type NoteContent,
} from '@wellness/core';
import * as z from 'zod';
import type { NoteSubject, TypedMeasure, TypedNote } from '../../types/notes';

export const BLANK_NOTE: TypedNote = { body: '', measures: [] };

export const draftKeyOf = ({ clientId, appointmentId }: NoteSubject): string =>
  appointmentId ? `${clientId}.${appointmentId}` : clientId;

const hasValue = ({ value }: TypedMeasure): boolean => value.trim() !== '';

const withoutSpaces = (text: string): string => text.replace(/\s/g, '');

/** Whether a note's text is still the template that it was begun with. */
export const isUntouched = ({ body, start }: TypedNote): boolean =>
  !!start && body.trim() !== '' && withoutSpaces(body) === withoutSpaces(start.body);

const hasOwnText = (typed: TypedNote): boolean => typed.body.trim() !== '' && !isUntouched(typed);

/** There is something in it that would be missed. */
export const hasContent = (typed: TypedNote): boolean => hasOwnText(typed) || typed.measures.some(hasValue);

/** Beside new measures, the last note's text may well hold again. A template's empty headings say nothing. */
const textOf = (typed: TypedNote): string =>
  isUntouched(typed) && typed.start?.from === 'template' ? '' : typed.body;

export const blankMeasure = ({ name, unit }: MeasureKind): TypedMeasure => ({
  name,
  unit: unit ?? '',
  value: '',
});

export function typedNoteOf(note: NoteContent): TypedNote {
  return {
    body: writtenText(note),
    measures: note.measures.map((measure) => ({
      ...blankMeasure(measure),
      value: measureValueText(measure.value),
    })),
  };
}

/** Reads the fields into a note, by the server's own rules. A measure's errors are at its place in the fields. */
export const typedNoteSchema = z.custom<TypedNote>().transform((typed, context): NoteContent => {
  const complain = (path: PropertyKey[], message: string): void =>
    context.addIssue({ code: 'custom', path, message });
  const rows = typed.measures.flatMap((measure, row) => (hasValue(measure) ? { ...measure, row } : []));
  const measures = rows.map(({ name, unit, value, row }) => {
    const parsed = parseMeasureValue(value, unit);
    if ('error' in parsed) complain(['measures', row, 'value'], parsed.error);
    return { name, unit, value: 'value' in parsed ? parsed.value : 0 };
  });
  const { data, error } = noteContentFields.safeParse({ body: textOf(typed), measures });
  for (const { path, message } of error?.issues ?? [])
    complain(
      path.map((step) => (typeof step === 'number' ? (rows[step]?.row ?? step) : step)),
      message,
    );
  return data ? noteContentOf(data.body, data.measures) : z.NEVER;
});

/** Why it cannot be saved as it is. A blank one has no fault, since it is simply left out. */
export function faultIn(typed: TypedNote): string | undefined {
  const error = hasContent(typed) ? typedNoteSchema.safeParse(typed).error : undefined;
  return error && `Check the note. ${error.issues[0]?.message}`;
}

/** For when nobody can be asked to put it right: if it is no valid note, all that was typed becomes text. */
export function salvage(typed: TypedNote): NoteContent {
  const lines = typed.measures
    .filter(hasValue)
    .map(({ name, value, unit }) => `${name}: ${withUnit(value, unit)}`);
  return (
    typedNoteSchema.safeParse(typed).data ?? noteContentOf(tidyText([textOf(typed), ...lines].join('\n')))
  );
}

/** Adds one note's fields to another's. Doing it twice changes nothing. */
export function joinTyped(typed: TypedNote, added: TypedNote): TypedNote {
  const text = typed.body.includes(added.body.trim()) ? '' : added.body;
  const isThere = (measure: TypedMeasure): boolean =>
    typed.measures.some(
      (other) =>
        measureKey(other) === measureKey(measure) && (!hasValue(measure) || other.value === measure.value),
    );
  const body = text && typed.body.trim() ? `${typed.body.trimEnd()}\n\n${text}` : text || typed.body;
  const from = hasOwnText(typed) || hasOwnText(added) ? undefined : (added.start ?? typed.start)?.from;
  return {
    body,
    start: from && body ? { body, from } : undefined,
    measures: [...typed.measures, ...added.measures.filter((measure) => !isThere(measure))],
  };
}
