import { englishLocaleFor, findTimeZone, practiceClock, type Clock } from '@wellness/core';
import type { FastifyRequest } from 'fastify';
import { textFields } from './pageRequests';

export interface VisitorClock extends Clock {
  /** Set if the visitor chose the zone. Every link and form passes it on, as `timeZone`. */
  chosenZone?: string;
}

export function withChosenZone(usual: Clock, request: FastifyRequest): VisitorClock {
  const asked = textFields(request.body).timeZone ?? textFields(request.query).timeZone;
  const chosenZone = asked && asked !== usual.timeZone && findTimeZone(asked);
  return chosenZone ? { ...usual, timeZone: chosenZone, chosenZone } : usual;
}

/** A language without a region says nothing about how its speaker reads times. */
export function localeOf(request: FastifyRequest): string | undefined {
  const tag = /^[a-z]{2,3}-[a-z]{2}\b/i.exec(request.headers['accept-language'] ?? '')?.[0];
  return tag && englishLocaleFor(tag);
}

/** The clock of a visitor who has not booked yet. */
export function visitorClockOf(request: FastifyRequest, timeZone: string): VisitorClock {
  return withChosenZone({ timeZone, locale: localeOf(request) ?? practiceClock(timeZone).locale }, request);
}
