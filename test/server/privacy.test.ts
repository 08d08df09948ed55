import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { blankImage } from '../support/askForm';
import { startDatabaseProxy } from '../support/databaseProxy';
import { modelReply } from '../support/modelReply';
import { setUpServices } from '../support/services';

const services = setUpServices();

const IMAGE_MARK = 'MARKEDIMAGE!';
const GOAL = 'MARKEDGOAL';
const ANSWER = 'MARKEDANSWER';

/** The mark as text, and in each way that bytes get written out. */
function formsOf(mark) {
  const bytes = Buffer.from(mark);
  const inBase64 = [0, 1, 2].map(skipped =>
    bytes.subarray(skipped, skipped + 9).toString('base64'),
  );
  return [mark, bytes.toString('hex'), bytes.join(','), ...inBase64];
}

async function markedFields() {
  const exif = { IFD0: { ImageDescription: IMAGE_MARK } };
  return {
    image: await blankImage().withExif(exif).jpeg().toBuffer(),
    goal: GOAL,
    previous: JSON.stringify({ summary: ANSWER, steps: [] }),
  };
}

function expectNoMarks(place, phone) {
  for (const form of [IMAGE_MARK, GOAL, ANSWER, phone.id].flatMap(formsOf)) {
    expect(place).not.toContain(form);
  }
}

async function contentsOf(folder) {
  const entries = await readdir(folder, {
    recursive: true,
    withFileTypes: true,
  });
  const files = entries.filter(entry => entry.isFile());
  const read = file => readFile(join(file.parentPath, file.name), 'latin1');
  return (await Promise.all(files.map(read))).join('\n');
}

async function everyRow(db) {
  const tables = await db.introspection.getTables();
  const read = ({ name }) => db.selectFrom(name).selectAll().execute();
  return JSON.stringify(await Promise.all(tables.map(read)));
}

test('no picture, goal, answer or install id is kept, whatever goes wrong', async () => {
  const { model, billing, database } = services;
  const temporary = await mkdtemp(join(tmpdir(), 'kokomaru-privacy-'));
  const proxy = await startDatabaseProxy(database.url);
  services.afterTest(() =>
    rm(temporary, { recursive: true }).then(proxy.close),
  );
  const server = await services.startProcess({
    LOG_LEVEL: 'trace',
    TMPDIR: temporary,
    DATABASE_URL: proxy.url,
    MAX_ASKS_IN_FLIGHT: '1',
  });
  const phone = await services.newPhone({ server });
  const fields = await markedFields();
  const reply = modelReply({ summary: ANSWER });
  const statuses = [];
  const ask = async changes =>
    statuses.push((await phone.ask({ ...fields, ...changes })).status);

  for (const behaviour of [
    call => call.answer(reply),
    call => call.answer(`{"summary": ${ANSWER}}`),
    call => call.answer(reply, 'length'),
    call => call.answer({ caution: { reason: 'pin', text: ANSWER } }),
    call => call.respond(200, { choices: ANSWER }),
    call =>
      call.respond(400, { error: { message: JSON.stringify(call.body) } }),
    call => call.respond(429, { error: { message: `\n    at ${GOAL}` } }),
    call => call.respond(500, call.body),
    call => call.disconnect(),
    call => {
      proxy.cut();
      call.answer(reply);
    },
  ]) {
    model.behave(behaviour);
    await ask();
  }
  const sent = JSON.stringify(model.calls[0].body);
  expect(formsOf(IMAGE_MARK).some(form => sent.includes(form))).toBe(true);
  proxy.mend();

  await ask({ image: fields.image.subarray(0, -200) });
  await ask({ previous: ANSWER });
  billing.setOutage(true);
  await ask();
  billing.setOutage(false);

  model.hold();
  const cancelled = await phone.beginAsk(fields);
  cancelled.finish();
  await model.waitForCalls(1);
  await ask();
  cancelled.abandon();
  await server.waitForOutput(/client left/);

  const abandoned = await phone.beginAsk(fields);
  await phone.call(`/v1/entitlement?goal=${GOAL}`);
  await phone.call(`/${phone.id}`);
  await phone.call(`/%zz${GOAL}`);
  abandoned.abandon();
  const notHttp = `GET / HTTP/1.1\r\nauthorization: Install ${phone.id}\r\n\0`;
  await text(connect(new URL(server.origin).port, '127.0.0.1').end(notHttp));

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(statuses).toEqual([
    200, 502, 502, 502, 503, 503, 503, 503, 503, 503, 415, 400, 503, 503,
  ]);
  expect(server.output()).toMatch(/"level":10/);
  expect(server.output()).toMatch(/APICallError.*"statusCode":429/);
  expect(await everyRow(database.db)).toContain(phone.hash);
  expectNoMarks(server.output(), phone);
  expectNoMarks(await contentsOf(temporary), phone);
  expectNoMarks(await everyRow(database.db), phone);
});

test('nor is any logged when the model or the upload runs out of time', async () => {
  const lines = [];
  const server = await services.startApp({
    limits: { askTimeoutMs: 500 },
    log: { level: 'trace', stream: { write: line => lines.push(line) } },
  });
  const phone = await services.newPhone({ server });
  const fields = await markedFields();
  services.model.hold();

  const stalled = await phone.beginAsk(fields);
  await Promise.all([phone.ask(fields), stalled.reply]);

  expect(lines.filter(line => line.includes('timed_out'))).toHaveLength(2);
  expectNoMarks(lines.join(''), phone);
});
