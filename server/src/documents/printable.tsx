import type { Issuer } from '@wellness/core';
import type { ComponentChildren, VNode } from 'preact';
import { render } from 'preact-render-to-string';
import { STYLES } from './styles';
import { say } from './words';

export interface Letterhead {
  /** Also the name that a browser proposes for the PDF. */
  title: string;
  subtitle?: string;
  issuer: Issuer;
}

/** The practice's details, a line each, after its name. */
export function issuerLines(issuer: Issuer): string[] {
  const { name, practitionerName, address, phone, email, registration, taxNumber } = issuer;

  return [
    practitionerName !== name && practitionerName,
    address,
    phone,
    email,
    registration && say('document.registration', { number: registration }),
    taxNumber && say('document.taxNumber', { number: taxNumber }),
  ].filter((line): line is string => !!line);
}

/** Names the document on every page, since sheets get parted. Each character is escaped, so it stays text. */
function runningTitle(title: string): string {
  const escaped = [...title].map((character) => `\\${character.codePointAt(0)?.toString(16)} `).join('');
  return `@page{@bottom-left{content:'${escaped}';color:#586360;font:8pt sans-serif}}`;
}

function Head({ title }: Letterhead): VNode {
  return (
    <head>
      <meta charSet="utf-8" />
      {/* The page is opened from a file or in a frame, where the server's headers do not reach. */}
      <meta httpEquiv="content-security-policy" content="default-src 'none'; style-src 'unsafe-inline'" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>{title}</title>
      <style dangerouslySetInnerHTML={{ __html: STYLES + runningTitle(title) }} />
    </head>
  );
}

function Header({ title, subtitle, issuer }: Letterhead): VNode {
  return (
    <header>
      <div>
        <h1>{title}</h1>
        {subtitle && <p className="muted">{subtitle}</p>}
      </div>
      <address>
        <strong>{issuer.name}</strong>
        <p>{issuerLines(issuer).join('\n')}</p>
      </address>
    </header>
  );
}

/** A document for a route that gives a file. Each part is rendered when it is taken, so a long one comes in steps. */
export async function* printable(
  letterhead: Letterhead,
  parts: Iterable<VNode> | AsyncIterable<VNode>,
): AsyncIterable<string> {
  const [head, header] = [render(<Head {...letterhead} />), render(<Header {...letterhead} />)];
  yield `<!doctype html><html lang="en">${head}<body>${header}<main>`;
  for await (const part of parts) yield render(part);
  yield '</main></body></html>';
}

/** A table's cell, with a quieter second line. */
export function Described({ text, detail }: { text: string; detail?: string }): VNode {
  return (
    <td>
      {text}
      {detail && <div className="muted">{detail}</div>}
    </td>
  );
}

/** Labels beside their values. One without a value is left out. */
export function Facts({ facts }: { facts: [label: string, value: ComponentChildren][] }): VNode {
  return (
    <dl>
      {facts.map(
        ([label, value], index) =>
          (!!value || value === 0) && (
            <div key={index}>
              <dt>{label}</dt>
              <dd>{value}</dd>
            </div>
          ),
      )}
    </dl>
  );
}
