import type { BookingProblem, GroupClass, LocalDate, VisitLength } from '@wellness/core';

export type TimeProblem = BookingProblem | 'past';

export type ClassWithRoom = GroupClass & { start: number; placesLeft: number };

export interface FreeTimes {
  length: VisitLength;
  serviceId?: string;
  /** Only for a seat, whose times are its service's classes. */
  classAt?: (start: number) => ClassWithRoom | undefined;
  findSlots: (date: LocalDate, days: number, length?: VisitLength) => number[];
  /** The latest start at which the visit is free and covers a tapped time, if there is one. */
  fitAround: (tapped: number) => number | undefined;
  /** What speaks against a start time, if anything. Another `length` is for one date of a series that has its own. */
  problemAt: (start: number, length?: VisitLength) => TimeProblem | undefined;
}
