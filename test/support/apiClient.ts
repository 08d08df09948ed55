import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { askForm } from './askForm';

/** Calls a listening server as one install. */
export function apiClient(origin, install) {
  async function call(path, options = {}) {
    const response = await fetch(origin + path, {
      ...options,
      headers: { ...install.headers, ...options.headers },
    });
    const { status, headers } = response;
    return { status, headers, body: JSON.parse(await response.text()) };
  }

  return {
    call,

    ask: async (fields = {}, options = {}) =>
      call('/v1/guide', {
        method: 'POST',
        body: await askForm(fields),
        ...options,
      }),

    /** Sends the first half of an ask, and leaves the rest to the test. */
    async beginAsk(fields = {}, headers = {}) {
      const form = new Response(await askForm(fields));
      const body = Buffer.from(await form.arrayBuffer());
      const half = Math.floor(body.length / 2);
      const upload = request(`${origin}/v1/guide`, {
        method: 'POST',
        agent: false,
        headers: {
          ...install.headers,
          'content-type': form.headers.get('content-type'),
          'content-length': body.length,
          ...headers,
        },
      });
      const reply = once(upload, 'response').then(
        async ([response]) => ({
          status: response.statusCode,
          body: JSON.parse(await text(response)),
        }),
        error => ({ error }),
      );
      upload.write(body.subarray(0, half));
      return {
        reply,
        finish: () => upload.end(body.subarray(half)),
        abandon: () => upload.destroy(),
      };
    },
  };
}

/** For `toMatchObject`. */
export const refusal = (status, code, message = /./) => ({
  status,
  body: { error: { code, message: expect.stringMatching(message) } },
});
