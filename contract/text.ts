/** Counts code points, as the schemas do, so that an emoji is not two. */
export const countCharacters = (text: string) => [...text].length;

export const tidySpaces = (text: string) => text.replace(/\s+/g, ' ').trim();

/** Full-width letters and stray spaces mean the same as their plain forms. */
export const plainForm = (text: string) => tidySpaces(text.normalize('NFKC'));
