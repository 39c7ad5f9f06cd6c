import type { Sample } from './sample';

export function addProgress(_sample: Sample, _showcase: boolean): void {}
