import { resolve } from 'node:path';
import * as z from 'zod';

const PORT_NUMBER = 'must be a port number';
const onOrOff = z.stringbool('must be on or off');
const oneOf = <const Words extends readonly string[]>(words: Words) =>
  z
    .string()
    .toLowerCase()
    .pipe(z.enum(words, `must be ${words.join(' or ')}`));
const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

const hostList = z
  .string()
  .transform((list) =>
    list
      .toLowerCase()
      .split(/[\s,]+/)
      .filter(Boolean),
  )
  .refine(
    (hosts) => hosts.every((host) => /^([\w.-]+|\[[\da-f:]+\])(:\d+)?$/.test(host)),
    'must be host names with commas between them, such as cloud.example.org',
  );

const environment = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number(PORT_NUMBER)
      .pipe(z.int(PORT_NUMBER).min(0, PORT_NUMBER).max(65535, PORT_NUMBER))
      .default(4000),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
      .optional(),
    PUBLIC_URL: webAddress.regex(/^\w+:\/\/[^/?#@]+\/?$/, 'must have no path').optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
    MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
    FCM_CREDENTIALS: z.string().optional(),
    FCM_URL: webAddress.default('https://fcm.googleapis.com'),
    CALENDAR_HOSTS: hostList.default([]),
    TRUST_PROXY: onOrOff.optional(),
    REGISTRATION: oneOf(['open', 'closed']).default('open'),
    RATE_LIMITS: onOrOff.default(true),
    LOG_LEVEL: oneOf(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  })
  .refine((env) => !env.SMTP_URL || env.PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error: 'must be set with SMTP_URL, since mailed links start with it',
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set with SMTP_URL',
  })
  .refine((env) => !/^https/i.test(env.PUBLIC_URL ?? '') || env.TRUST_PROXY !== undefined, {
    path: ['TRUST_PROXY'],
    error:
      'must be set, on or off, with an https PUBLIC_URL. Behind a proxy it must be on, or all visitors share one rate limit',
  })
  .transform((env) => ({
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    databaseUrl: env.DATABASE_URL,
    publicUrl: env.PUBLIC_URL?.replace(/\/$/, ''),
    smtpUrl: env.SMTP_URL,
    mailFrom: env.MAIL_FROM ?? 'Wellness <wellness@localhost>',
    fcmCredentials: env.FCM_CREDENTIALS,
    fcmUrl: env.FCM_URL.replace(/\/$/, ''),
    calendarHosts: env.CALENDAR_HOSTS,
    trustProxy: env.TRUST_PROXY ?? false,
    registrationOpen: env.REGISTRATION === 'open',
    rateLimits: env.RATE_LIMITS,
    logLevel: env.LOG_LEVEL,
  }));

export type Settings = z.output<typeof environment>;

/** Throws an error that names each bad value. A blank value counts as unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
  return data;
}
