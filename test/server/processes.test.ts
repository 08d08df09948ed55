import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { createThrowawayDatabase } from '../../dev/database';
import { connect } from '../../server/src/db/database';
import { migrate } from '../../server/src/db/migrate';
import { apiClient, refusal } from '../support/apiClient';
import {
  SERVER_ENTRY,
  serverSettings,
  spawnEntry,
} from '../support/serverProcess';
import { setUpServices } from '../support/services';

const services = setUpServices();

test('150 parallel asks over two processes get exactly 100 answers', async () => {
  const servers = await Promise.all([
    services.startProcess(),
    services.startProcess(),
  ]);
  const phone = await services.newPhone({ server: servers[0] });
  services.model.hold();

  const asks = Array.from({ length: 150 }, (_, position) =>
    apiClient(servers[position % 2].origin, phone).ask(),
  );
  (await services.model.waitForCalls(150)).forEach(call => call.answer());
  const replies = await Promise.all(asks);

  expect(replies.filter(({ status }) => status !== 200)).toMatchObject(
    Array(50).fill(refusal(429, 'daily_limit')),
  );
  expect((await phone.usage()).count).toBe(100);
});

test('a server killed in the middle of an ask counts nothing', async () => {
  const server = await services.startProcess();
  const phone = await services.newPhone({ server });
  services.model.behave(() => server.stop('SIGKILL'));

  await expect(phone.ask()).rejects.toThrow('fetch failed');

  expect(services.model.calls).toHaveLength(1);
  expect(await phone.usage()).toEqual({ count: 0, attempts: 0 });
});

test('SIGTERM lets an ask finish, then exits cleanly', async () => {
  const server = await services.startProcess();
  const phone = await services.newPhone({ server });
  services.model.hold();
  const asking = phone.ask();
  const [call] = await services.model.waitForCalls(1);

  const exited = server.stop('SIGTERM');
  await server.waitForOutput(/stopping/);
  call.answer();

  expect((await asking).status).toBe(200);
  expect((await phone.usage()).count).toBe(1);
  expect(await exited).toBe(0);
});

test('migrations that start together run once', async () => {
  const { url, drop } = await createThrowawayDatabase();
  const pools = Array.from({ length: 4 }, () => connect(url));
  services.afterTest(() =>
    Promise.all(pools.map(db => db.destroy())).then(drop),
  );

  await Promise.all(pools.map(migrate));

  const tables = await pools[0].introspection.getTables();
  expect(tables.map(({ name }) => name)).toEqual(['customer_links', 'usage']);
});

test('old usage is purged at the start', async () => {
  const { db } = services.database;
  const old = { install_hash: 'old', day_jst: '2020-01-01' };
  await db
    .insertInto('usage')
    .values({ ...old, count: 1, attempts: 1 })
    .execute();

  await services.startProcess();

  const left = db
    .selectFrom('usage')
    .selectAll()
    .where(eb => eb.and(old));
  expect(await left.execute()).toEqual([]);
});

describe('the start stops with one line', () => {
  async function failedStart(changes) {
    const server = spawnEntry(SERVER_ENTRY, {
      ...serverSettings(services),
      ...changes,
    });
    services.afterTest(() => server.stop());
    expect(await server.exited).toBe(1);
    return server.output();
  }

  test('when settings are missing', async () => {
    expect(await failedStart({ MODEL_NAME: '', BILLING_URL: undefined })).toBe(
      'Kokomaru cannot start: MODEL_NAME is not set; BILLING_URL is not set\n',
    );
  });

  test('when the database is not there', async () => {
    const { url, drop } = await createThrowawayDatabase();
    await drop();
    expect(await failedStart({ DATABASE_URL: url })).toMatch(
      /^Kokomaru cannot start: PostgreSQL at DATABASE_URL: .+\n$/,
    );
  });
});

test('runs from a server-only install, on an empty database', async () => {
  const copy = await mkdtemp(join(tmpdir(), 'kokomaru-server-'));
  services.afterTest(() => rm(copy, { recursive: true }));
  for (const name of [
    'package.json',
    'package-lock.json',
    '.npmrc',
    'tsconfig.json',
    'contract',
    'server',
  ]) {
    await cp(name, join(copy, name), { recursive: true });
  }
  const install =
    'ci -w server --omit=dev --ignore-scripts --prefer-offline --no-audit';
  await promisify(execFile)('npm', install.split(' '), { cwd: copy });
  const { url, drop } = await createThrowawayDatabase();
  const db = connect(url);
  services.afterTest(() => db.destroy().then(drop));

  const server = await services.startProcess({ DATABASE_URL: url }, copy);
  const phone = await services.newPhone({ server, plan: 'none' });
  expect(await phone.ask()).toMatchObject(refusal(402, 'plan_required'));
  await services.billing.setPlanState(db, phone.hash, 'trial');

  expect((await phone.ask()).body.steps).toHaveLength(1);
  expect(existsSync(join(copy, 'node_modules/react-native'))).toBe(false);
}, 300_000);
