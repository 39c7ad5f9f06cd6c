import type { ComponentChildren, VNode } from 'preact';
import { STYLES } from './styles';

interface Props {
  title: string;
  above?: string;
  back?: { href: string; label: string };
  alert?: string;
  children?: ComponentChildren;
}

export function Page({ title, above, back, alert, children }: Props): VNode {
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{[title, above].filter(Boolean).join(' · ')}</title>
        <style dangerouslySetInnerHTML={{ __html: STYLES }} />
      </head>
      <body>
        <header>
          <div>
            {back && (
              <a className="link" href={back.href}>
                ← {back.label}
              </a>
            )}
            {above && <p>{above}</p>}
            <h1>{title}</h1>
          </div>
        </header>
        <main>
          {alert && (
            <p className="alert" role="alert">
              {alert}
            </p>
          )}
          {children}
        </main>
      </body>
    </html>
  );
}
