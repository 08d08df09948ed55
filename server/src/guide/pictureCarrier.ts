import { randomBytes } from 'node:crypto';
import { Readable } from 'node:stream';
import { request } from 'undici';

// The first match is ours, because the user's words come after the picture.
const AROUND_TICKET = /^(.*?;base64,)(\w+)(.*)$/s;

/**
 * The model client would copy a picture several times, hold the copies until
 * the answer, and quote it in its errors. So it is given a ticket instead, and
 * this `fetch` swaps the picture in as the request leaves.
 */
export function createPictureCarrier() {
  const pictures = new Map<string, Buffer>();

  function withPicture(json: string) {
    const [, before = '', ticket = '', after = ''] =
      json.match(AROUND_TICKET) ?? [];
    const jpeg = pictures.get(ticket);
    if (!jpeg) {
      throw new Error('The request to the model holds no ticket.');
    }
    function* parts(picture: Buffer) {
      yield before;
      yield Buffer.from(picture.toString('base64'), 'latin1');
      yield after;
    }
    return {
      body: Readable.from(parts(jpeg), { objectMode: false }),
      length:
        Buffer.byteLength(before + after) + Math.ceil(jpeg.length / 3) * 4,
    };
  }

  return {
    async withTicket<Result>(
      jpeg: Buffer,
      call: (ticket: string) => Promise<Result>,
    ) {
      const ticket = randomBytes(16).toString('hex');
      pictures.set(ticket, jpeg);
      return call(ticket).finally(() => pictures.delete(ticket));
    },

    async fetch(...[url, sent]: Parameters<typeof fetch>) {
      const { body, length } = withPicture(String(sent?.body));
      const reply = await request(String(url), {
        method: 'POST',
        headers: [
          ...new Headers(sent?.headers),
          ['content-length', `${length}`],
        ].flat(),
        signal: sent?.signal,
        body,
      });
      return new Response(await reply.body.text(), {
        status: reply.statusCode,
        headers: Object.entries(reply.headers).map(
          ([name, value]): [string, string] => [name, String(value)],
        ),
      });
    },
  };
}
