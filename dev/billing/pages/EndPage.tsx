/** @jsxRuntime automatic */
import { Frame, type FramedPage } from './Frame';
import { WORDS } from './words';

function endingOf({ state, outcome }: FramedPage) {
  switch (state) {
    case 'processing':
    case 'refused':
    case 'nothing_found':
      return state;
    default:
      return outcome ?? 'closed';
  }
}

export function EndPage({ page }: { page: FramedPage }) {
  const { title, detail } = WORDS[page.language].endings[endingOf(page)];
  return (
    <Frame page={page} title={title}>
      <p>{detail}</p>
    </Frame>
  );
}
