/** @jsxRuntime automatic */
import { LoginFields } from './fields';
import { Frame } from './Frame';
import type { PageProps } from './pageProps';
import { WORDS } from './words';

export function RestorePage({ page, form, objection }: PageProps) {
  const words = WORDS[page.language];
  return (
    <Frame page={page} title={words.restoreTitle} objection={objection}>
      <p>{words.restoreHint}</p>
      <form method="post">
        <section>
          <LoginFields words={words} login={form} />
        </section>
        <button className="main">{words.restore}</button>
      </form>
    </Frame>
  );
}
