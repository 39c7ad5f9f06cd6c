import type { NoteContent, ProgressNote } from '@wellness/core';

/** A note that is safe on the device, and not yet known to be on the server. */
export interface QueuedNote extends NoteContent {
  id: string;
  clientId: string;
  /** Kept so that the note can be shown even if the client is deleted meanwhile. */
  clientName: string;
  appointmentId?: string;
  visitAt?: string | null;
  createdAt: string;
  /** Deleted here. It says nothing any more, and waits only to have any copy on the server deleted too. */
  withdrawn?: true;
  /** Why the server refused it. */
  refusal?: string;
  /** Set if it was corrected while an earlier version may already have reached the server. */
  corrected?: {
    earlier: NoteContent[];
    /** If another device has changed or deleted the note by then, the correction goes to the next of these ids. */
    spareIds: string[];
  };
}

export type AnyNote = ProgressNote | QueuedNote;

/** A measure as it stands in its fields. One without a value is left out of the note. */
export interface TypedMeasure {
  name: string;
  unit: string;
  value: string;
  /** True for a new measure, whose name and unit are being typed too. */
  isNew?: boolean;
}

/** A note as it stands in its fields. */
export interface TypedNote {
  body: string;
  measures: TypedMeasure[];
  /** The text that it was begun with, which is no note until something is added to it. */
  start?: { body: string; from: 'template' | 'lastNote' };
}

/** A client, or one visit of theirs. */
export type NoteSubject = Pick<QueuedNote, 'clientId' | 'appointmentId'>;

/** A note that is still being typed. There is one per subject. */
export interface NoteDraft extends TypedNote, NoteSubject {
  visitAt?: string;
  /** Absent in a draft from 0.2.0. */
  clientName?: string;
  typedAt: string;
}

/** A correction that is still being typed. There is one per note. */
export interface Correction extends TypedNote {
  /** The note as it was when the correction began. */
  note: AnyNote;
  clientName: string;
}

export interface UnsentNotes {
  queue: QueuedNote[];
  drafts: NoteDraft[];
  corrections: Correction[];
}
