import type {
  AppointmentStatus,
  FileLayout,
  ImportChoices,
  ImportKind,
  Party,
  RowRemark,
} from '@wellness/core';

// What the reader's process hands to the server. Every value in it is ready to be stored.

export interface ReadRequest extends ImportChoices {
  timeZone: string;
  currency: string;
  now: number;
}

export interface Contact {
  fullName: string;
  phone: string | null;
  email: string | null;
  birthDate: string | null;
}

/** One client of the file, with what all their rows say. */
export interface Person extends Contact {
  /** The first row that names them, which also stands for them. */
  row: number;
  /** Their id in the product that wrote the file. */
  ref: string | null;
  /** Whether the file has another person of this name. */
  hasNamesake: boolean;
  /** For a note: whatever fits no field. */
  notes: string[];
  /** Set if any of those was a note in the file too. */
  hasWrittenNote?: boolean;
  /** Told only if the person is stored, since they say where a cell was kept. */
  warnings: RowRemark[];
}

export interface ClientDetails {
  address: string | null;
  emergencyContact: string | null;
  alert: string | null;
  preferences: string | null;
  messages: boolean;
  archived: boolean;
}

export interface ClientEntry extends Person, ClientDetails {}

export interface VisitEntry {
  row: number;
  /** Its id in the product that wrote the file. */
  ref: string | null;
  /** Null for a client who had been deleted. */
  person: Person | null;
  serviceName: string;
  start: number;
  /** The clock's reading in the file, as if it were UTC. A change of the practice's zone does not alter it. */
  writtenStart: number;
  /** The next start in the file, up to which a buffer may reach. */
  nextStart: number;
  status: AppointmentStatus;
  /** Set if it is completed only because its time has passed, and not because the file says so. */
  isPresumedCompleted: boolean;
  /** Where these are undefined, the service's stand. */
  durationMin?: number;
  bufferMin?: number;
  priceMinor?: number;
  currency: string;
  /** Set if the row is one of several clients at one start, or says that it is a seat. */
  capacity?: number;
  staff: string;
  place: string | null;
  note: string | null;
  clientNote: string | null;
  cancelledBy: Party | null;
  cancelReason: string | null;
  lateCancellation: boolean;
  /** For a note: the whole of any text that had to be cut. */
  overflow?: string;
  /** Told only if the visit is stored. */
  warnings?: RowRemark[];
}

/** What the file's rows suggest for a service that the practice lacks. */
export interface ServiceSketch {
  name: string;
  durationMin: number;
  priceMinor: number;
  bufferMin: number;
  /** The size of the service's largest class, if it has one. */
  capacity: number | null;
  /** False if its few classes are the exception. */
  isClass: boolean;
}

export interface Remarks {
  listed: RowRemark[];
  count: number;
}

export interface FileReading {
  kind: ImportKind;
  layout: FileLayout;
  /** Equal for two readings whose row numbers mean the same. */
  fileHash: string;
  /** Whether this product wrote the file, whose values are then taken as they stand. */
  isOwnExport: boolean;
  /** Serialized, so that they wait outside the server's heap. Appointments come in order of their start. */
  batches: Uint8Array[];
  /** The most needed first. */
  services: ServiceSketch[];
  rows: number;
  /** Rows that repeat an earlier one. */
  repeats: number;
  skipped: Remarks;
  warnings: Remarks;
}
