import type { Sample } from './sample';

export function addClientDetails(_sample: Sample, _showcase: boolean): void {}
