import { writeFile } from 'node:fs/promises';
import { chromium, type Page } from '@playwright/test';
import { format } from 'prettier';
import { createElement, type ComponentType } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import sharp from 'sharp';
import { chromiumLaunchOptions } from '../chromium';
import {
  SAMPLE_SCREEN,
  SAMPLES,
  type Sample,
  type SampleKind,
} from './catalog';
import { Booking, CardPayment } from './screens/Forms';
import { Chat, DeliveryScam } from './screens/Messages';
import type { ScreenProps } from './screens/parts';
import { PinPad } from './screens/PinPad';
import { Display, Settings } from './screens/Settings';
import { VirusWarning } from './screens/VirusWarning';

const SCREENS: Record<SampleKind, ComponentType<ScreenProps>> = {
  settings: Settings,
  display: Display,
  chat: Chat,
  form: Booking,
  virus: VirusWarning,
  delivery: DeliveryScam,
  card: CardPayment,
  pin: PinPad,
};

async function show(page: Page, { kind, language }: Sample) {
  const screen = createElement(SCREENS[kind], {
    t: (en, ja) => ({ en, ja })[language],
  });
  await page.setContent(
    `<!doctype html><html lang="${language}">${renderToStaticMarkup(screen)}`,
  );
  await page.addStyleTag({ path: 'dev/samples/screens/phone.css' });
  await page.addStyleTag({ path: 'dev/samples/screens/screens.css' });
}

const measureTargets = (page: Page) =>
  page.locator('[data-target]').evaluateAll((elements: HTMLElement[]) =>
    Object.fromEntries(
      elements.map(element => {
        const { left, top, right, bottom } = element.getBoundingClientRect();
        const { innerWidth: width, innerHeight: height } = window;
        const box = [
          left / width,
          top / height,
          right / width,
          bottom / height,
        ];
        return [
          element.dataset.target,
          {
            label: element.ariaLabel ?? element.innerText.split('\n')[0],
            box: box.map(edge => Number(edge.toFixed(4))),
          },
        ];
      }),
    ),
  );

async function renderSamples() {
  const { scale, ...viewport } = SAMPLE_SCREEN;
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage({ viewport, deviceScaleFactor: scale });
  const targets: Record<string, Sample['targets']> = {};
  for (const sample of SAMPLES) {
    await show(page, sample);
    targets[sample.id] = await measureTargets(page);
    await sharp(await page.screenshot())
      .png({ palette: true, dither: 0 })
      .toFile(sample.image);
    console.log(sample.image);
  }
  await browser.close();
  await writeFile(
    'dev/samples/targets.json',
    await format(JSON.stringify(targets), { parser: 'json' }),
  );
}

renderSamples();
