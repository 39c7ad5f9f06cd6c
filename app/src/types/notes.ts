import type { ProgressNote } from '@wellness/core';

/** A note that is safe on the device, and not yet known to be on the server. */
export interface QueuedNote {
  id: string;
  clientId: string;
  /** Kept so that the note can be shown even if the client is deleted meanwhile. */
  clientName: string;
  appointmentId?: string;
  body: string;
  createdAt: string;
  /** Why the server refused it. */
  refusal?: string;
  /** Set if the text was corrected while an earlier one may already have reached the server. */
  corrected?: {
    earlierBodies: string[];
    /** If another device has changed or deleted the note by then, the corrected text is stored under this id. */
    spareId: string;
  };
}

/** A note that is still being typed. There is one per client. */
export interface NoteDraft {
  clientId: string;
  /** Absent in a draft from 0.2.0. */
  clientName?: string;
  body: string;
  typedAt: string;
}

/** A correction that is still being typed. There is one per note. */
export interface Correction {
  /** As it was when the correction began. */
  note: ProgressNote | QueuedNote;
  clientName: string;
  body: string;
}

export interface UnsentNotes {
  queue: QueuedNote[];
  drafts: NoteDraft[];
  corrections: Correction[];
}
