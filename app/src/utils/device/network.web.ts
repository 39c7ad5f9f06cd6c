const EVENTS = ['online', 'offline'];

export function watchNetwork(listener: () => void): () => void {
  for (const event of EVENTS) addEventListener(event, listener);
  return () => EVENTS.forEach((event) => removeEventListener(event, listener));
}
