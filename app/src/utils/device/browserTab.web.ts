const APP_NAME = document.title;
const KEPT_ADDRESS = 'keptAddress';

export function showTitle(screen: string): void {
  // The address changes a moment after the screen. A title set sooner would rename the history's previous entry.
  setTimeout(() => (document.title = `${screen} · ${APP_NAME}`));
}

/** Remembers where this tab is, also through a reload. */
export function keepAddress(isWorthKeeping: (address: string) => boolean): void {
  const address = location.pathname + location.search;
  if (isWorthKeeping(address)) sessionStorage.setItem(KEPT_ADDRESS, address);
}

export function returnToKeptAddress(): void {
  const address = sessionStorage.getItem(KEPT_ADDRESS);
  sessionStorage.removeItem(KEPT_ADDRESS);
  if (address) history.replaceState(history.state, '', address);
}
