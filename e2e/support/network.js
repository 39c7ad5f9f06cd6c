/** Lets the next call to a route reach the server, and loses its reply. */
export function loseReply({ page }, path) {
  // Not `times: 1`, which can end the interception while this call still waits for its reply.
  let calls = 0;
  return page.route(`**/api${path}`, (route) =>
    calls++ > 0 ? route.fallback() : route.fetch().then(() => route.abort()),
  );
}

/** Holds the next call to a route. Gives the function that lets it go on, or answers it with a refusal. */
export async function holdCall({ page }, path) {
  let arrived;
  const held = new Promise((resolve) => (arrived = resolve));
  await page.route(`**/api${path}`, arrived, { times: 1 });
  return async (refusal) =>
    refusal ? (await held).fulfill({ status: 503, json: refusal }) : (await held).continue();
}
