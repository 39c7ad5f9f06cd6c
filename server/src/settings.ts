import { resolve } from 'node:path';
import * as z from 'zod';

const onOrOff = z.stringbool('must be on or off');

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

const environment = z
  .object({
    HOST: z.string().default('127.0.0.1'),
    PORT: z.coerce
      .number('must be a port number')
      .pipe(z.int('must be a port number').min(0).max(65535))
      .default(4000),
    DATA_DIR: z.string().default('data'),
    RATE_LIMITS: onOrOff.default(true),
    PUBLIC_URL: webAddress.regex(/^\w+:\/\/[^/?#@]+\/?$/, 'must have no path').optional(),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
    FCM_CREDENTIALS: z.string().optional(),
    FCM_URL: webAddress.default('https://fcm.googleapis.com'),
    MAIL_FROM: z.string().includes('@', 'must hold an email address').optional(),
  })
  .refine((env) => !env.SMTP_URL || env.PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error: 'must be set with SMTP_URL, since mailed links start with it',
  })
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, {
    path: ['MAIL_FROM'],
    error: 'must be set with SMTP_URL',
  });

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  rateLimits: boolean;
  publicUrl?: string;
  smtpUrl?: string;
  mailFrom: string;
  fcmCredentials?: string;
  fcmUrl: string;
}

/** Throws an error that names each bad value. A blank value counts as unset. */
export function readSettings(variables: Record<string, string | undefined>): Settings {
  const given = Object.entries(variables).map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = environment.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new Error(
      parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'),
    );
  }
  const env = parsed.data;
  return {
    host: env.HOST,
    port: env.PORT,
    dataDir: resolve(env.DATA_DIR),
    rateLimits: env.RATE_LIMITS,
    publicUrl: env.PUBLIC_URL?.replace(/\/$/, ''),
    smtpUrl: env.SMTP_URL,
    fcmCredentials: env.FCM_CREDENTIALS,
    fcmUrl: env.FCM_URL.replace(/\/$/, ''),
    mailFrom: env.MAIL_FROM ?? 'Wellness <wellness@localhost>',
  };
}
