/** @jsxRuntime automatic */
import type { ReactNode } from 'react';
import type { Objection } from '../customerDesk';
import type { PageRecord } from '../records';
import { STYLE } from './style';
import { WORDS } from './words';

export type FramedPage = Pick<
  PageRecord,
  'language' | 'returnUrl' | 'state' | 'outcome'
>;

interface FrameProps {
  page: FramedPage;
  title: string;
  objection?: Objection;
  children: ReactNode;
}

export function Frame({ page, title, objection, children }: FrameProps) {
  const words = WORDS[page.language];
  return (
    <html lang={page.language}>
      <head>
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <style>{STYLE}</style>
      </head>
      <body>
        <header>{words.standIn}</header>
        <main>
          <h1>{title}</h1>
          {objection && <p role="alert">{words.objections[objection]}</p>}
          {children}
          <a
            href={page.returnUrl}
            className={page.state === 'open' ? undefined : 'main'}
          >
            {words.back}
          </a>
        </main>
      </body>
    </html>
  );
}
