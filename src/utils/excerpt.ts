import { tidySpaces } from '../../contract/text';

const EXCERPT_CHARACTERS = 60;

/** Cut by characters and not by lines, so that large text shows the same words. */
export function excerpt(text: string) {
  const characters = [...tidySpaces(text)];
  const ending = characters.length > EXCERPT_CHARACTERS ? '…' : '';
  return characters.slice(0, EXCERPT_CHARACTERS).join('') + ending;
}
