import type { Sample } from './sample';

export function addCalendars(_sample: Sample, _showcase: boolean): void {}
