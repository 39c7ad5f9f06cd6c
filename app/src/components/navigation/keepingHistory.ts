import type { NavigationAction, NavigationState, Router } from '@react-navigation/native';

type Step<State extends NavigationState, Action extends NavigationAction> = Pick<
  Router<State, Action>,
  'getStateForAction'
>;

/** React Navigation would undo a growth of one by closing a screen. It undoes a larger one by restoring the state. */
const GROWTH_OF_A_JUMP = 2;

function opensTab({ type, payload }: NavigationAction): boolean {
  const { name, params } = (payload ?? {}) as { name?: string; params?: { screen?: string } };
  return type === 'NAVIGATE' && name === 'Tabs' && !!params?.screen;
}

/**
 * Opening a tab closes every screen above the tabs, which React Navigation mirrors by going back in the browser's
 * history. The screens that were left would be lost from it, and the next Back could leave the app. The library goes
 * by the length of a state's `history` where there is one, so this gives the stack one that such a jump makes longer.
 */
export function keepingHistory<State extends NavigationState, Action extends NavigationAction>(
  stack: Step<State, Action>,
): Step<State, Action> {
  return {
    getStateForAction(state, action, options) {
      const next = stack.getStateForAction(state, action, options);
      // A restored state brings its own history.
      if (!next || next.history !== state.history) return next;
      const opened = next.routes.length - state.routes.length;
      const isJump = opened < 0 && opensTab(action);
      if (!isJump && (opened === 0 || !state.history)) return next;
      const length = (state.history ?? state.routes).length + (isJump ? GROWTH_OF_A_JUMP : opened);
      return { ...next, history: Array.from({ length }, () => null) };
    },
  };
}
