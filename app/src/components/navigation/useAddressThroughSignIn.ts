import { getStateFromPath } from '@react-navigation/native';
import { useLayoutEffect, useRef } from 'react';
import { useAppSelector } from '../../redux/hooks';
import { ACCOUNT_DELETED } from '../../redux/signIn/thunks';
import { keepAddress, returnToKeptAddress } from '../../utils/device/browserTab';
import { linking } from './linking';
import { WORKING_SCREENS } from './workingScreens';

function needsSignIn(address: string): boolean {
  const name = getStateFromPath(address, linking.config)?.routes.at(-1)?.name ?? '';
  return name === 'Tabs' || name in WORKING_SCREENS;
}

/** Someone whom the sign-in stopped on their way to an address, or whose sign-in ran out there, goes on to it. */
export function useAddressThroughSignIn(): void {
  const { status, notice } = useAppSelector((state) => state.session);
  // The sign-in may have been read before this is first drawn, since the fonts load meanwhile.
  const previous = useRef<typeof status>('starting');
  // A layout effect, since the navigator's own effects replace the address.
  useLayoutEffect(() => {
    const before = previous.current;
    previous.current = status;
    if (status === before) return;
    // A sign-in that the server ended comes with a notice.
    const leftOnPurpose = before === 'signedIn' && (!notice || notice === ACCOUNT_DELETED);
    if (before === 'signedOut') returnToKeptAddress();
    else if (status === 'signedOut' && !leftOnPurpose) keepAddress(needsSignIn);
  }, [status, notice]);
}
