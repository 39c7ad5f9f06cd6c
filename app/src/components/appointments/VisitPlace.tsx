import type { Place } from '@wellness/core';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { ActionButton } from '../editing/ActionButton';
import { Detail } from '../ui/Detail';

export function VisitPlace({ place: { name, address, directions, videoUrl } }: { place: Place }): ReactNode {
  return (
    <>
      <Detail label="Place" value={[name, address, videoUrl].filter(Boolean).join('\n')} />
      <Detail label="Directions" value={directions} />
      {!!videoUrl && (
        <ActionButton
          worksOffline
          label="Join the call"
          icon="video"
          variant="soft"
          action={() => Linking.openURL(videoUrl)}
        />
      )}
    </>
  );
}
