import fc from 'fast-check';
import { loadSettings } from '../../src/db/loadSettings';
import { RECORD_KEYS } from '../../src/db/recordKeys';
import { createRepositories } from '../../src/db/repositories';
import { createHostedCheckout } from '../../src/services/billing/hostedCheckout';
import { createRuntime } from '../../src/store/runtime';
import { finishedGoal, storedGuides } from '../support/storedGuides';
import { memoryDevice } from './support/memoryDevice';

fc.configureGlobal({ seed: 2000 });

async function readableIds(device) {
  const { library } = createRepositories(device);
  const entries = await library.readEntries(await library.readGuideIds());
  return entries.map(({ guide }) => guide.id);
}

test('damage to any one record costs at most its own guide', async () => {
  const { ids, storage } = storedGuides(4);
  const damage = fc.oneof(
    fc.string(),
    fc.json(),
    fc
      .jsonValue()
      .filter(value => !Array.isArray(value))
      .map(value => JSON.stringify({ version: 1, value })),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(storage)),
      damage,
      async (key, text) => {
        const device = memoryDevice({ ...storage, [key]: text });
        expect(await readableIds(device)).toEqual(
          ids.filter(id => RECORD_KEYS.guide(id) !== key),
        );
      },
    ),
  );
});

test.each([0, 1, 2, 3, 4, 5])(
  'killed after %i changes of a save and a delete, the other guides remain',
  async changes => {
    const { ids, storage } = storedGuides(3);
    const device = memoryDevice(storage);
    const { library } = createRepositories(device);
    const { guide, goal } = finishedGoal(0);

    device.killAfter(changes);
    await expect(
      library.addGuide(guide, goal).then(() => library.removeGuide(ids[1])),
    ).rejects.toThrow('killed');

    const remaining = await readableIds(device);
    expect(remaining.filter(id => id !== ids[1])).toEqual([
      ...(changes > 0 ? [guide.id] : []),
      ids[0],
      ids[2],
    ]);
  },
);

test('guides saved at the same moment are all listed', async () => {
  const device = memoryDevice();
  const { library } = createRepositories(device);
  const entries = [2, 1, 0].map(finishedGoal);
  await Promise.all(entries.map(it => library.addGuide(it.guide, it.goal)));
  expect(await readableIds(device)).toEqual(
    entries.map(it => it.guide.id).reverse(),
  );
});

test.each([RECORD_KEYS.installId, RECORD_KEYS.settings])(
  'the install id outlives damage to %s',
  async key => {
    const device = memoryDevice();
    const { settings } = createRepositories(device);
    const first = await loadSettings(settings, device);
    await settings.write(first);

    device.records.set(key, '{"vers');

    expect((await loadSettings(settings, device)).installId).toBe(
      first.installId,
    );
  },
);

test('launch, Past guides and a memo touch as many records with 2,000 guides as with 20', async () => {
  async function recordsTouched(count) {
    const device = memoryDevice(storedGuides(count).storage);
    const { stores } = await createRuntime(
      { device, createBilling: createHostedCheckout },
      'en',
    );
    await stores.pastGuides.getState().load();
    stores.guide.getState().open({
      ...stores.pastGuides.getState().guides[0].entry,
      readOnly: true,
    });
    expect(await stores.guide.getState().saveMemo('Asked daughter')).toBe(true);
    return device.touched.length;
  }
  expect(await recordsTouched(2000)).toBe(await recordsTouched(20));
});
