import { withUnit, type Measure } from '@wellness/core';
import type { VNode } from 'preact';
import { dayAt } from './recordDates';

type Reading = Measure & { at: number };

/** One measure over all of a client's history. */
export interface Course {
  first: Reading;
  latest: Reading;
  count: number;
}

export function MeasuresTable({ courses, timeZone }: { courses: Course[]; timeZone: string }): VNode {
  const cell = ({ value, unit, at }: Reading): VNode => (
    <td>
      <strong>{withUnit(value, unit)}</strong> <span className="muted date">{dayAt(at, timeZone)}</span>
    </td>
  );
  return (
    <table>
      <thead>
        <tr>
          <th>Measure</th>
          <th>First</th>
          <th>Latest</th>
          <th className="amount">Readings</th>
        </tr>
      </thead>
      <tbody>
        {courses.map(({ first, latest, count }, index) => (
          <tr key={index}>
            <td>{latest.name}</td>
            {cell(first)}
            {cell(latest)}
            <td className="amount">{count}</td>
          </tr>
        ))}
      </tbody>
    </table>
  );
}
