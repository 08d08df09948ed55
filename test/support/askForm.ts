import sharp from 'sharp';

export const blankImage = (width = 400, height = 800) =>
  sharp({ create: { width, height, channels: 3, background: '#f0f0f5' } });

/** The body of `POST /v1/guide`, for `fetch` or `app.inject`. */
export async function askForm({ image = undefined, ...fields } = {}) {
  const form = new FormData();
  const bytes = image ?? (await blankImage().jpeg().toBuffer());
  form.append('image', new Blob([bytes], { type: 'image/jpeg' }), 'screen.jpg');
  for (const [name, value] of Object.entries(fields)) {
    form.append(name, value);
  }
  return form;
}
