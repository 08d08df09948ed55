import { EventEmitter, once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { json } from 'node:stream/consumers';
import { listenOnLoopback } from './listenOnLoopback';
import { chatCompletion, modelReply } from './modelReply';

export interface ModelCall {
  headers: IncomingHttpHeaders;
  body: unknown;
  /** Settles when the call is answered, or dropped by the caller. */
  closed: Promise<unknown>;
  answer(content?: unknown, finishReason?: string): void;
  respond(status: number, body: unknown): void;
  disconnect(): void;
}

type Behaviour = (call: ModelCall) => void;

/** An OpenAI-compatible endpoint that does what the test says. */
export async function startLoopbackModel() {
  const calls: ModelCall[] = [];
  const arrivals = new EventEmitter();
  let behaviour: Behaviour = call => call.answer();

  const server = createServer(async (request, response) => {
    const respond = (status: number, body: unknown) =>
      response
        .writeHead(status, {
          'content-type': 'application/json',
          'retry-after': '0',
        })
        .end(JSON.stringify(body));
    const call: ModelCall = {
      headers: request.headers,
      closed: once(response, 'close'),
      body: await json(request).catch(() => null),
      answer: (content = modelReply(), finishReason) =>
        respond(200, chatCompletion(content, finishReason)),
      respond,
      disconnect: () => response.destroy(),
    };
    calls.push(call);
    behaviour(call);
    arrivals.emit('call');
  });
  const { origin } = await listenOnLoopback(server);

  /** Also forgets the calls so far. */
  function behave(next: Behaviour) {
    calls.length = 0;
    behaviour = next;
  }

  return {
    url: `${origin}/v1`,
    calls,
    behave,
    answerWith: (content?: unknown) => behave(call => call.answer(content)),
    hold: () => behave(() => undefined),
    async waitForCalls(count: number) {
      while (calls.length < count) {
        await once(arrivals, 'call');
      }
      return [...calls];
    },
    close() {
      server.closeAllConnections();
      server.close();
    },
  };
}
