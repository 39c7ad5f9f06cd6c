import type { Measure } from '@wellness/core';

// A note's measures are stored as JSON, or as null if it has none.

export const storedMeasures = (measures: Measure[]): string | null =>
  measures.length > 0 ? JSON.stringify(measures) : null;

export const measuresOf = ({ measures }: { measures: string | null }): Measure[] =>
  measures === null ? [] : (JSON.parse(measures) as Measure[]);
