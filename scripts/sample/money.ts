import type { Sample } from './sample';

export function addMoney(_sample: Sample, _showcase: boolean): void {}
