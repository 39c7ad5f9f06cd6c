import { offsetAt, wordMoment, wordZone, type Clock } from '@wellness/core';
import type { VNode } from 'preact';

interface Props {
  start: number;
  clock: Clock;
  practiceZone: string;
}

/** A visit's start on the client's clock, and on the practice's too if that reads differently. */
export function When({ start, clock, practiceZone }: Props): VNode {
  const differs = offsetAt(start, clock.timeZone) !== offsetAt(start, practiceZone);
  return (
    <>
      <p className="strong">{wordMoment(start, clock)}</p>
      <p className="hint">
        {wordZone(clock.timeZone)}
        {differs &&
          ` · ${wordMoment(start, { ...clock, timeZone: practiceZone }, 'shortDay')} at the practice`}
      </p>
    </>
  );
}
