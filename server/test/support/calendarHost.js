import { once } from 'node:events';
import { createServer } from 'node:http';

/** 2030-06-10T09:00:00.000Z as 20300610T090000Z. */
export const icsTime = (instant) => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');

/** Each event is a list of lines. */
export const icsOf = (...events) =>
  [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    ...events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
    '',
  ].join('\r\n');

export const eventAt = (start, end, ...lines) => [
  `DTSTART:${icsTime(start)}`,
  `DTEND:${icsTime(end)}`,
  ...lines,
];

/** Somebody's calendar server, on 127.0.0.1. */
export async function startCalendarHost() {
  const answers = new Map();
  const requests = [];
  const server = createServer((request, response) => {
    requests.push(request.url);
    const answer = answers.get(request.url);
    if (typeof answer === 'function') answer(request, response);
    else response.writeHead(answer === undefined ? 404 : 200).end(answer);
  });
  let connections = 0;
  server.on('connection', () => connections++);
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const { port } = server.address();
  return {
    port,
    requests,
    get connections() {
      return connections;
    },
    /** Serves a file, or answers with a function, at a path. Gives its address. */
    serve(path, answer) {
      answers.set(path, answer);
      return `http://127.0.0.1:${port}${path}`;
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

let shared;

/** Serves a calendar for as long as the process runs. */
export async function serveCalendar(...events) {
  const host = await (shared ??= startCalendarHost());
  return host.serve(`/${crypto.randomUUID()}.ics`, icsOf(...events));
}
