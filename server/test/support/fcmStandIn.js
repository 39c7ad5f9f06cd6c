import { generateKeyPairSync, verify } from 'node:crypto';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

const STATUS_OF = { INVALID_ARGUMENT: 400, UNREGISTERED: 404, QUOTA_EXCEEDED: 429, UNAVAILABLE: 503 };

/**
 * Stands in for Google's token endpoint and FCM v1. It shows how the server meets success and each documented
 * error, not that Google would accept the calls. Put `{ errorCode, headers }` or `'hang'` in `failures` to
 * spoil the next sends. `GET /received` lists what arrived.
 */
export async function startFcmStandIn(folder) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const fcm = { received: [], failures: [], accessTokens: new Set() };

  function grant(form) {
    const [header, claims, signature] = form.get('assertion').split('.');
    const signed = verify(
      'sha256',
      Buffer.from(`${header}.${claims}`),
      publicKey,
      Buffer.from(signature, 'base64url'),
    );
    const { scope } = JSON.parse(Buffer.from(claims, 'base64url'));
    if (!signed || !scope.endsWith('/firebase.messaging')) return [400, { error: 'invalid_grant' }];
    const access_token = `token-${Math.random()}`;
    fcm.accessTokens.add(access_token);
    return [200, { access_token, expires_in: 3599, token_type: 'Bearer' }];
  }

  function send({ message }, authorization) {
    if (!fcm.accessTokens.has(authorization.replace('Bearer ', '')))
      return [401, { error: { status: 'UNAUTHENTICATED' } }];
    const wellFormed =
      message.token && Object.values(message.data).every((value) => typeof value === 'string');
    const failure = wellFormed ? fcm.failures.shift() : { errorCode: 'INVALID_ARGUMENT' };
    if (failure === 'hang') return undefined;
    if (!failure) return [200, { name: `projects/practice/messages/${fcm.received.push(message)}` }];
    const details = [
      { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode: failure.errorCode },
    ];
    return [STATUS_OF[failure.errorCode], { error: { details } }, failure.headers];
  }

  const server = createServer(async (request, response) => {
    const body = await text(request);
    const answer = {
      '/token': () => grant(new URLSearchParams(body)),
      '/v1/projects/practice/messages:send': () => send(JSON.parse(body), request.headers.authorization),
      '/received': () => [200, fcm.received],
    }[request.url]();
    if (answer) response.writeHead(answer[0], answer[2]).end(JSON.stringify(answer[1], null, 2));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');

  const FCM_URL = `http://127.0.0.1:${server.address().port}`;
  const FCM_CREDENTIALS = join(folder, 'service-account.json');
  const private_key = privateKey.export({ type: 'pkcs8', format: 'pem' });
  writeFileSync(
    FCM_CREDENTIALS,
    JSON.stringify({
      project_id: 'practice',
      client_email: 'push@example.com',
      private_key,
      token_uri: `${FCM_URL}/token`,
    }),
  );
  return Object.assign(fcm, {
    env: { FCM_URL, FCM_CREDENTIALS },
    close: () => server.close().closeAllConnections(),
  });
}
