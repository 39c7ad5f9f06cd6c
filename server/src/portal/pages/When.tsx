import { wordAtPractice, wordMoment, wordZone, type Clock } from '@wellness/core';
import type { VNode } from 'preact';

interface Props {
  start: number;
  clock: Clock;
  practiceZone: string;
}

/** A visit's start on the client's clock, and on the practice's too if that reads differently. */
export function When({ start, clock, practiceZone }: Props): VNode {
  const hints = [wordZone(clock), wordAtPractice(start, clock, practiceZone)];
  return (
    <>
      <p className="strong">{wordMoment(start, clock)}</p>
      <p className="hint">{hints.filter(Boolean).join(' · ')} </p>
    </>
  );
}
