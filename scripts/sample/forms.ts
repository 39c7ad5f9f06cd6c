import type { Sample } from './sample';

export function addForms(_sample: Sample, _showcase: boolean): void {}
