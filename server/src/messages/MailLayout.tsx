import { plainTextOf, type VisitWords } from '@wellness/core';
import type { Words } from '@wellness/core/words';
import type { ComponentChildren, VNode } from 'preact';
import { render } from 'preact-render-to-string';
import type { PractitionerRow } from '../base/database/practitioners';
import type { Mail } from '../base/transports/mailer';
import { linkedText } from '../documents/linkedText';
import type { AmountLine } from '../documents/words';

interface AmountTable {
  heading?: string;
  lines: AmountLine[];
}

export interface MailContent {
  say: Words;
  /** Above the headline. */
  sender: string;
  words: VisitWords;
  /** The practitioner's payment instructions, for a mail about what is owed. */
  howToPay?: string | null;
  tables?: AmountTable[];
  /** Follows the tables, with the instructions, so that it is not taken for one of their amounts. */
  stillOwed?: string;
  action?: { label: string; href: string };
  /** Small print. A line with a link ends in it. */
  footer: { text: string; link?: { label: string; href: string } }[];
}

// The app's colours. Mail programs drop style sheets, so each element carries its own.
const [GROUND, SURFACE, LINE, INK, MUTED, ACCENT] = [
  '#f8f4ec',
  '#fffdf9',
  '#e1dacb',
  '#1e2b29',
  '#586360',
  '#0f5c57',
];
const TEXT = { margin: '0 0 16px', overflowWrap: 'anywhere', wordBreak: 'break-word' };

const LABEL = { color: MUTED, fontSize: '14px', fontWeight: 600 };

const lines = (text: string, show = (line: string): ComponentChildren => line): ComponentChildren =>
  text.split('\n').map((each, index) => [index > 0 && <br key={index} />, show(each)]);

function Details({
  say,
  details,
  howToPay,
}: Pick<VisitWords, 'details'> & Pick<MailContent, 'say' | 'howToPay'>): VNode {
  return (
    <div
      style={{
        margin: '0 0 20px',
        padding: '16px 16px 0',
        background: SURFACE,
        border: `1px solid ${LINE}`,
        borderRadius: '16px',
      }}
    >
      {details.map(({ label, text, href, link }) => (
        <p key={label} style={TEXT}>
          <span style={LABEL}>{label}</span>
          <br />
          {href ? (
            <a href={href} style={{ color: ACCENT }}>
              {text}
            </a>
          ) : (
            lines(text)
          )}
          {link && (
            <a href={link.href} style={{ display: 'block', color: ACCENT }}>
              {link.label}
            </a>
          )}
        </p>
      ))}
      {howToPay && (
        <p style={TEXT}>
          <span style={LABEL}>{say('document.howToPay')}</span>
          <br />
          {lines(howToPay, (line) => linkedText(line, { color: ACCENT }))}
        </p>
      )}
    </div>
  );
}

function Amounts({ heading, lines: rows }: AmountTable): VNode {
  return (
    <>
      {heading && <h2 style={{ margin: '0 0 4px', font: '20px/1.2 Georgia, serif' }}>{heading}</h2>}
      <table
        style={{ ...TEXT, width: '100%', margin: '0 0 24px', borderCollapse: 'collapse', font: 'inherit' }}
      >
        {rows.map(({ text, detail, amount, isTotal }, index) => (
          <tr
            key={index}
            style={{ borderBottom: `1px solid ${LINE}`, fontWeight: isTotal ? 700 : undefined }}
          >
            <td style={{ padding: '8px 12px 8px 0' }}>
              {text}
              {detail && <div style={{ color: MUTED, fontSize: '14px', fontWeight: 400 }}>{detail}</div>}
            </td>
            <td style={{ paddingTop: '8px', textAlign: 'right', verticalAlign: 'top', whiteSpace: 'nowrap' }}>
              {amount}
            </td>
          </tr>
        ))}
      </table>
    </>
  );
}

function MailLayout({ say, sender, words, howToPay, tables, stillOwed, action, footer }: MailContent): VNode {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{words.subject}</title>
      </head>
      <body
        style={{
          margin: 0,
          background: GROUND,
          color: INK,
          font: "16px/1.45 -apple-system, 'Segoe UI', Roboto, sans-serif",
        }}
      >
        <div role="main" style={{ maxWidth: '560px', margin: '0 auto', padding: '24px 16px' }}>
          <p style={{ ...TEXT, margin: '0 0 4px', color: ACCENT, fontWeight: 600 }}>{sender}</p>
          <h1 style={{ ...TEXT, font: '26px/1.2 Georgia, serif' }}>{words.headline}</h1>
          {words.paragraphs.map((paragraph) => (
            <p key={paragraph} style={TEXT}>
              {lines(paragraph)}
            </p>
          ))}
          <Details say={say} details={words.details} howToPay={stillOwed ? null : howToPay} />
          {tables?.map((table, index) => (
            <Amounts key={index} {...table} />
          ))}
          {stillOwed && (
            <Details
              say={say}
              details={[{ label: say('mail.stillOwed'), text: stillOwed }]}
              howToPay={howToPay}
            />
          )}
          {action && (
            <p style={{ margin: '0 0 24px' }}>
              <a
                href={action.href}
                style={{
                  display: 'block',
                  padding: '13px 16px',
                  background: ACCENT,
                  color: '#ffffff',
                  borderRadius: '12px',
                  fontWeight: 600,
                  textAlign: 'center',
                  textDecoration: 'none',
                }}
              >
                {action.label}
              </a>
            </p>
          )}
          {footer.map(({ text, link }) => (
            <p key={text} style={{ ...TEXT, margin: '0 0 8px', color: MUTED, fontSize: '14px' }}>
              {lines(text)}{' '}
              {link && (
                <a href={link.href} style={{ color: ACCENT }}>
                  {link.label}
                </a>
              )}
            </p>
          ))}
        </div>
      </body>
    </html>
  );
}

/** Who a mail to a client is from. The address of an account that is being deleted has been set aside. */
export function senderOf(practitioner: PractitionerRow): { senderName: string; replyTo: string } {
  const { displayName, contactEmail, erasureNoticeTo, email } = practitioner;
  return { senderName: displayName, replyTo: contactEmail ?? erasureNoticeTo ?? email };
}

function plainTableOf({ heading, lines: rows }: AmountTable): string {
  const plain = rows.map(
    ({ text, detail, amount }) => `${text}${detail ? ` (${detail})` : ''}${amount && `: ${amount}`}`,
  );
  return [...(heading ? [heading] : []), ...plain].join('\n');
}

/** The same content as HTML and as text. */
export function renderMail(content: MailContent): Pick<Mail, 'subject' | 'html' | 'text'> {
  const { say, words, howToPay, tables = [], stillOwed, action, footer } = content;
  const linked = (link?: { label: string; href: string }): string =>
    link ? `${link.label}:\n${link.href}` : '';
  const parts = [
    plainTextOf(words),
    ...tables.map(plainTableOf),
    stillOwed && `${say('mail.stillOwed')}: ${stillOwed}`,
    howToPay && `${say('document.howToPay')}:\n${howToPay}`,
    linked(action),
    ...footer.map(({ text, link }) => `${text} ${linked(link)}`.trim()),
  ];
  return {
    subject: words.subject,
    html: `<!doctype html>${render(<MailLayout {...content} />)}`,
    text: parts.filter(Boolean).join('\n\n'),
  };
}
