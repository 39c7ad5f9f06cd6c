import { MINUTE_MS } from '@wellness/core';
import ipaddr from 'ipaddr.js';
import { parseConnectionUrl } from 'nodemailer/lib/shared';
import type SMTPTransport from 'nodemailer/lib/smtp-transport';
import { DeliveryFailure, type Advice } from './deliveryFailure';

const CONNECT_MS = 30_000;
// As RFC 5321 asks. A server that is slow to acknowledge a mail already has it, and a retry would double it.
const REPLY_MS = 10 * MINUTE_MS;

function isLoopback(host = ''): boolean {
  return ipaddr.isValid(host) ? ipaddr.process(host).range() === 'loopback' : /^localhost$/i.test(host);
}

/** TLS is required, unless the URL opts out, or the mail stays on this machine and needs no password. */
export function smtpOptionsOf(url: string): SMTPTransport.Options {
  const given = parseConnectionUrl(url) as SMTPTransport.Options;
  const mayBeClear = given.ignoreTLS || given.opportunisticTLS || (isLoopback(given.host) && !given.auth);
  return {
    requireTLS: !mayBeClear,
    connectionTimeout: CONNECT_MS,
    greetingTimeout: CONNECT_MS,
    socketTimeout: REPLY_MS,
    ...given,
  };
}

interface SmtpError extends Error {
  code?: string;
  command?: string;
  response?: string;
  responseCode?: number;
}

// No such mailbox or domain, bad syntax, moved, takes no mail, disabled, or characters that cannot be carried.
const BAD_ADDRESS_STATUSES = ['5.1.1', '5.1.2', '5.1.3', '5.1.6', '5.1.10', '5.2.1', '5.6.7'];
const BAD_ADDRESS_REPLIES = [501, 550, 551, 553];
// A server that gives no enhanced status uses those same replies for faults in the sender's settings.
const ABOUT_THE_SENDER = /relay|authenticat|sender/i;

/** Any other refusal is about this server's settings or standing, which its host can mend while the mail waits. */
function adviceOn({ code, command, response = '', responseCode = 0 }: SmtpError, status?: string): Advice {
  const contentRefused = code === 'EMESSAGE' && responseCode >= 500;
  const recipientRefused = status
    ? (command === 'RCPT TO' || contentRefused) && BAD_ADDRESS_STATUSES.includes(status)
    : command === 'RCPT TO' && BAD_ADDRESS_REPLIES.includes(responseCode) && !ABOUT_THE_SENDER.test(response);
  return { permanent: contentRefused || recipientRefused, recipientRefused };
}

export function smtpFailureOf(error: SmtpError): DeliveryFailure {
  const { code, command, response, responseCode, message } = error;
  const status = /^\d{3}[ -]([45]\.\d{1,3}\.\d{1,3})\b/.exec(response ?? '')?.[1];
  const details = [
    code,
    responseCode,
    status,
    // The server's own words are left out, since they often repeat the recipient.
    !response && (command === 'CONN' || command === 'STARTTLS') && `(${message})`,
    response && command === 'STARTTLS' && '(it offers no TLS; ?requireTLS=false in SMTP_URL sends in clear)',
  ];
  return new DeliveryFailure(
    `SMTP failed at ${command}: ${details.filter(Boolean).join(' ')}`,
    adviceOn(error, status),
  );
}
