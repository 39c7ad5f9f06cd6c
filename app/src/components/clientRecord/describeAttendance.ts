import type { Client } from '@wellness/core';
import { formatCount } from '../../utils/format/amounts';

export function describeAttendance({ visitCount, noShowCount, lateCancellationCount }: Client): string {
  if (visitCount + noShowCount + lateCancellationCount === 0) return 'No completed visits';
  return [
    formatCount(visitCount, 'visit'),
    formatCount(noShowCount, 'no-show'),
    formatCount(lateCancellationCount, 'late cancellation'),
  ].join(' · ');
}
