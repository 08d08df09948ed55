import type { Locator, Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Controls } from '../../../dev/preview/state/controls';
import type { SampleId } from '../../../dev/samples/catalog';
import type { PlanStatus } from '../../../dev/server/devContract';
import { RECORD_KEYS } from '../../../src/db/recordKeys';
import { defaultSettings, type Settings } from '../../../src/db/records';
import { encodeRecord } from '../../../src/db/recordStorage';
import { recordAsks } from './askRecorder';
import { phoneContents } from './phoneContents';
import { serverControls } from './serverControls';

/** A little over the time in which the app takes two presses for one. */
const DELIBERATE_GAP_MS = 550;

export interface LaunchOptions extends Partial<Controls> {
  /** `trial` unless given. */
  plan?: PlanStatus;
  /** False starts at Welcome; with `plan: 'none'`, nothing at all is stored. */
  welcomed?: boolean;
  settings?: Partial<Settings>;
  /** Raw entries, written over the above. */
  storage?: Record<string, string>;
  /** Runs once the storage is filled, before the app starts. */
  beforeStart?(): Promise<unknown>;
}

/** Drives the preview on a page whose context has its address as `baseURL`. */
export async function createPhone(page: Page) {
  const app = page.locator('#app');
  const asks = await recordAsks(page);
  const contents = phoneContents(page);
  const server = serverControls(page, installId);
  let lastTapAt = 0;

  const sheet = (name: 'Photos' | 'Share' | 'Browser' | 'Phone settings') =>
    page.locator('.scrim').getByRole('dialog', { name });
  const button = (name: string | RegExp) =>
    app.getByRole('button', { name, exact: true });
  const set = (change: Partial<Controls>) =>
    page.evaluate(all => window.preview.setControls(all), change);
  const loaded = () => page.waitForFunction(() => 'preview' in window);

  /** Waits for it, since a fresh install makes its own while launching. */
  async function installId(): Promise<string> {
    const id = await contents.readStorage(RECORD_KEYS.installId);
    return id ?? sleep(20).then(installId);
  }

  async function launch(options: LaunchOptions = {}) {
    const {
      plan = 'trial',
      welcomed = true,
      settings,
      storage = {},
      beforeStart,
      ...controls
    } = options;
    await page.goto('/?closed');
    await loaded();
    await page.evaluate(() => window.preview.eraseApp());
    await set(controls);

    if (welcomed || settings || plan !== 'none') {
      const id = settings?.installId ?? randomUUID();
      await contents.writeStorage({
        [RECORD_KEYS.installId]: id,
        [RECORD_KEYS.settings]: encodeRecord({
          ...defaultSettings(id),
          onboardingDone: welcomed,
          ...settings,
        }),
      });
    }
    await contents.writeStorage(storage);
    if (plan !== 'none') {
      await server.setPlan(plan);
    }
    await beforeStart?.();
    await page.evaluate(() => window.preview.launchApp());
  }

  return {
    ...contents,
    ...server,
    /** The app alone, without the phone's sheets, caption and panel. */
    app,
    button,
    sheet,
    caption: page.locator('#caption'),
    billingPage: sheet('Browser').locator('iframe').contentFrame(),
    installId,

    /** Installs the app afresh and starts it. */
    launch,
    /** Kills the app wherever it is, and starts it again. */
    async relaunch() {
      await page.reload();
      await loaded();
    },
    foreground: () => page.evaluate(() => window.preview.comeToForeground()),
    /** Cancels, closes or switches back from whichever sheet is open. */
    leaveSheet: () => page.locator('.sheet > header button').click(),

    /** One deliberate tap, which is never taken for half of a double tap. */
    async tap(target: string | RegExp | Locator) {
      const named = typeof target === 'string' || target instanceof RegExp;
      await sleep(Math.max(0, lastTapAt + DELIBERATE_GAP_MS - Date.now()));
      await (named ? button(target) : target).click();
      lastTapAt = Date.now();
    },

    /** These two pick from the photo library, once the app has opened it. */
    pickSample: (id: SampleId) => page.getByTestId(`sample-${id}`).click(),
    pickFile: (file: string | Buffer) =>
      sheet('Photos')
        .locator('input')
        .setInputFiles(
          typeof file === 'string'
            ? file
            : { name: 'picture', mimeType: '', buffer: file },
        ),
    shareIn: (id: SampleId) =>
      page.evaluate(
        sample =>
          window.preview.loadSample(sample).then(window.preview.shareIntoApp),
        id,
      ),
    /** The JPEG in the share sheet, once the app has opened it. */
    async sharedPicture() {
      const bytes = await sheet('Share')
        .getByRole('img')
        .evaluate(async ({ src }: HTMLImageElement) =>
          (await fetch(src)).bytes(),
        );
      return Buffer.from(bytes);
    },

    /** Language, text size and phone apply from the next launch; the rest at once. */
    set,
    setOffline: (offline = true) => set({ offline }),
    setStorageFull: (storageFull = true) => set({ storageFull }),

    /** Every ask that left the phone, across relaunches. */
    asks: () => asks,
    /** These three start again at each launch. */
    spoken: () =>
      page.evaluate(() => window.preview.heard.utterances.map(u => u.text)),
    utterances: () => page.evaluate(() => window.preview.heard.utterances),
    announced: () => page.evaluate(() => window.preview.heard.announcements),
  };
}

export type Phone = Awaited<ReturnType<typeof createPhone>>;
