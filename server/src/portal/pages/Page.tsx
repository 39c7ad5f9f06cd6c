import type { ComponentChildren, VNode } from 'preact';
import { pairsOf, type SentFields } from './pageRequests';
import { STYLES } from './styles';

interface Props {
  title: string;
  /** The practice's name, where the title is not. */
  site?: string;
  back?: { href: string; label: string };
  /** Above and below the title, in the header. */
  above?: string;
  below?: ComponentChildren;
  alert?: string;
  /** Beside the content in a wide window, and after it in a narrow one. */
  aside?: ComponentChildren;
  wide?: boolean;
  children?: ComponentChildren;
}

export function Page({ title, site, back, above, below, alert, aside, wide, children }: Props): VNode {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{[title, site].filter(Boolean).join(' · ')}</title>
        {/* Saves the browser's request for an icon. */}
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      </head>
      <body className={wide || aside ? 'wide' : undefined}>
        <header>
          <div>
            {back && (
              <a className="link" href={back.href}>
                ← {back.label}
              </a>
            )}
            {above && <p className="above">{above}</p>}
            <h1>{title}</h1>
            {below}
          </div>
        </header>
        <div className="columns">
          <main>
            {alert && (
              <p className="alert" role="alert">
                {alert}
              </p>
            )}
            {children}
          </main>
          {aside && <aside>{aside}</aside>}
        </div>
      </body>
    </html>
  );
}

export function HiddenFields({ fields }: { fields: SentFields }): VNode {
  return (
    <>
      {pairsOf(fields).map((pair, index) => (
        <input key={index} type="hidden" {...pair} />
      ))}
    </>
  );
}

/** One entry of a `dl`. */
export function Fact({ label, children }: { label: string; children: ComponentChildren }): VNode {
  return (
    <div>
      <dt>{label}</dt>
      <dd>{children}</dd>
    </div>
  );
}
