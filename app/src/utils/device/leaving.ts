// A phone app has no page to close or reload.
export function askBeforeLeaving(): () => void {
  return () => {};
}
