import { stateMeasures, type Measure } from './measures';

export interface NoteContent {
  body: string;
  measures: Measure[];
}

/** What the practitioner wrote. It is blank in a note of measures alone, whose body only states them. */
export function writtenText({ body, measures }: NoteContent): string {
  return body === stateMeasures(measures) ? '' : body;
}

/** A note as it is stored: without text, its body states its measures. */
export function noteContentOf(text: string, measures: Measure[] = []): NoteContent {
  return { body: text || stateMeasures(measures), measures };
}

export function sameContent(one: NoteContent, other: NoteContent): boolean {
  return one.body === other.body && stateMeasures(one.measures) === stateMeasures(other.measures);
}

/** The time that a note is about: its visit's start, unless it was written before that. */
export function timeOfNote({ createdAt, visitAt }: { createdAt: string; visitAt?: string | null }): string {
  return visitAt && visitAt < createdAt ? visitAt : createdAt;
}
