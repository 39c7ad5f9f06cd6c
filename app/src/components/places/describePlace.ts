import type { Place } from '@wellness/core';

export function describePlace({ address, videoUrl, private: isPrivate }: Place): string {
  return [address?.replace(/\n/g, ', '), videoUrl && 'Video call', address && isPrivate && 'Private']
    .filter(Boolean)
    .join(' · ');
}
