import { plainTextOf, type VisitWords } from '@wellness/core';
import type { ComponentChildren, VNode } from 'preact';
import { render } from 'preact-render-to-string';
import type { Mail } from '../base/transports/mailer';

export interface MailContent {
  /** Above the headline. */
  sender: string;
  words: VisitWords;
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

const lines = (text: string): ComponentChildren =>
  text.split('\n').flatMap((each, index) => (index > 0 ? [<br key={index} />, each] : each));

function MailLayout({ sender, words, action, footer }: MailContent): VNode {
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
          <div
            style={{
              margin: '0 0 20px',
              padding: '16px 16px 0',
              background: SURFACE,
              border: `1px solid ${LINE}`,
              borderRadius: '16px',
            }}
          >
            {words.details.map(({ label, text, href, link }) => (
              <p key={label} style={TEXT}>
                <span style={{ color: MUTED, fontSize: '14px', fontWeight: 600 }}>{label}</span>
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
          </div>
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

/** The same content as HTML and as text. */
export function renderMail(content: MailContent): Pick<Mail, 'subject' | 'html' | 'text'> {
  const { words, action, footer } = content;
  const linked = (link?: { label: string; href: string }): string =>
    link ? `${link.label}:\n${link.href}` : '';
  const parts = [
    plainTextOf(words),
    linked(action),
    ...footer.map(({ text, link }) => `${text} ${linked(link)}`.trim()),
  ];
  return {
    subject: words.subject,
    html: `<!doctype html>${render(<MailLayout {...content} />)}`,
    text: parts.filter(Boolean).join('\n\n'),
  };
}
