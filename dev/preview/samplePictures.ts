const urls = import.meta.glob<string>('../samples/images/*.png', {
  eager: true,
  import: 'default',
});

export function sampleUrl(id: string) {
  const url = urls[`../samples/images/${id}.png`];
  if (!url) {
    throw new Error(`There is no sample screen "${id}".`);
  }
  return url;
}

export const loadSample = async (id: string) =>
  (await fetch(sampleUrl(id))).blob();
