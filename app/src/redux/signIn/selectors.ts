import { selectPractitioner } from '../practice/selectors';
import type { RootState } from '../state';

export function selectStage(state: RootState): 'starting' | 'signedOut' | 'onboarding' | 'working' {
  if (state.session.status === 'signedOut') return 'signedOut';
  const practitioner = selectPractitioner(state);
  if (!practitioner) return 'starting';
  return practitioner.isNew ? 'onboarding' : 'working';
}
