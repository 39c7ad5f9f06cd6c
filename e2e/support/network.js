/** Gives the next request for an address to `handle`. */
export function interceptNext({ page }, address, handle) {
  // Not `times: 1`, which can end the interception while this call still waits for its reply.
  let calls = 0;
  return page.route(address, (route) => (calls++ > 0 ? route.fallback() : handle(route)));
}

/** Lets the next call to a route reach the server, and loses its reply. */
export function loseReply(user, path) {
  return interceptNext(user, `**/api${path}`, (route) => route.fetch().then(() => route.abort()));
}

/** Holds the next call to a route. Gives the function that lets it go on, or answers it with a refusal. */
export async function holdCall(user, path) {
  let arrived;
  const held = new Promise((resolve) => (arrived = resolve));
  await interceptNext(user, `**/api${path}`, arrived);
  return async (refusal) =>
    refusal ? (await held).fulfill({ status: 503, json: refusal }) : (await held).continue();
}
