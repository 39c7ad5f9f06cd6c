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
}

/** A note that is still being typed. There is one per client. */
export interface NoteDraft {
  clientId: string;
  body: string;
  typedAt: string;
}

export interface UnsentNotes {
  queue: QueuedNote[];
  drafts: NoteDraft[];
}
