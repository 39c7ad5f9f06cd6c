import { selectPractitioner } from '../practice/selectors';
import type { RootState } from '../state';

export function selectMustConfirmEmail(state: RootState): boolean {
  return !!state.server.sendsMail && selectPractitioner(state)?.emailConfirmed === false;
}
