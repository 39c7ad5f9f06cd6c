import type { ClientMail, News, StatementPeriod } from '@wellness/core';
import type { WhyNoMail } from '../../redux/messages/reach';
import { formatDate } from '../../utils/format/dates';
import { formatDayRange } from '../../utils/format/ranges';
import { withFallback } from '../../utils/withFallback';
import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/theme';

/** Each follows "is not emailed:". */
export const WHY_NO_MAIL: Record<WhyNoMail, string> = {
  no_email: 'no email on record',
  no_mail_server: 'this server sends no email',
  off_for_practice: 'emails to clients are off',
  off_for_client: 'their emails are turned off',
  time_passed: 'this time has passed',
};

/** Each is followed by the visit's time as it now is. */
export const NEWS_NAMES: Record<News, string> = {
  requested: 'Requested',
  confirmed: 'Confirmed',
  declined: 'Declined',
  cancelled: 'Cancelled',
  moved: 'New time',
  requestMoved: 'New time',
  moveRequested: 'Asks for',
  oldTimeStands: 'Old time kept',
  changed: 'Changed',
  reminder: 'Reminder',
};

const MAIL_NAMES = withFallback<ClientMail['about'], string>(
  {
    confirmation: 'Confirmation',
    request: 'Acknowledgement',
    change: 'Change',
    cancellation: 'Cancellation',
    reminder: 'Reminder',
    receipt: 'Receipt',
    statement: 'Statement',
    form: 'Form',
  },
  () => 'Email',
);

const OUTCOMES = withFallback<ClientMail['status'], string>(
  { sent: 'sent', waiting: 'waiting', failed: 'not sent', skipped: 'not sent' },
  () => 'not known to be sent',
);

const REASONS = withFallback<NonNullable<ClientMail['reason']>, string>(
  {
    daily_limit: 'The day’s limit for emails was reached.',
    email_unconfirmed: 'Your own email was not confirmed.',
    mail_server: 'The mail server did not take it.',
    address_refused: 'The address was refused. Check it in the client’s record.',
    no_mail_server: 'This server is not set up to send email.',
    outdated: 'It was overtaken by a later change.',
    not_wanted: 'Their emails were turned off, or they had no address by then.',
    restored: 'The server was restored from a backup first.',
    no_email: 'There was no email on record.',
    off_for_practice: 'Emails to clients were off.',
    off_this_time: 'You chose not to email them.',
  },
  () => 'The server gave a reason that this app does not know.',
);

const WHILE_WAITING: Partial<typeof REASONS> = {
  daily_limit: 'The day’s limit for emails is reached. It goes out once that allows.',
  email_unconfirmed: 'It goes out once you have confirmed your own email.',
  mail_server: 'The mail server did not take it. It will be tried again.',
};

/** Such as "Reminder not sent". */
export const nameOutcome = ({ about, status }: ClientMail): string =>
  `${MAIL_NAMES[about]} ${OUTCOMES[status]}`;

export function explainOutcome({ status, reason }: ClientMail): string | undefined {
  if (!reason) return undefined;
  return (status === 'waiting' && WHILE_WAITING[reason]) || REASONS[reason];
}

export function describePeriod({ from, to }: StatementPeriod): string {
  return from ? formatDayRange({ from, to }) : `Up to ${formatDate(to)}`;
}

export function mailLookOf({ status }: ClientMail): { icon: IconName; tone: Tone } {
  if (status === 'sent') return { icon: 'check', tone: 'accent' };
  if (status === 'waiting') return { icon: 'clock', tone: 'warning' };
  return status === 'failed' ? { icon: 'alert-circle', tone: 'danger' } : { icon: 'slash', tone: 'neutral' };
}
