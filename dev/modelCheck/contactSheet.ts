import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import type { Size } from '../../server/src/guide/boxes';
import type { Outcome } from './askCase';
import { verdict } from './report';

const PICTURE = { width: 240, height: 520 };
const CAPTION_HEIGHT = 44;
const COLUMNS = 8;

const escapeXml = (text: string) =>
  text.replace(/[<&]/g, sign => `&#${sign.charCodeAt(0)};`);

/** The expected box in green, the model's circle in red, and a caption. */
function marks(outcome: Outcome, { width, height }: Size) {
  const [left, top, right, bottom] = outcome.case.box ?? [0, 0, 0, 0];
  const { x, y, radius } = outcome.step ?? { x: 0, y: 0, radius: 0 };
  return Buffer.from(`<svg width="${PICTURE.width}" height="${PICTURE.height + CAPTION_HEIGHT}" font-family="sans-serif" font-size="14">
    <g fill="none" stroke-width="3">
      <rect x="${left * width}" y="${top * height}" width="${(right - left) * width}" height="${(bottom - top) * height}" stroke="#00A040"/>
      <circle cx="${x * width}" cy="${y * height}" r="${radius * width}" stroke="#E00000"/>
    </g>
    <text x="6" y="${PICTURE.height + 18}">${escapeXml(outcome.case.id)}</text>
    <text x="6" y="${PICTURE.height + 36}" font-weight="bold">${outcome.failure ? 'failed' : verdict(outcome)}</text>
  </svg>`);
}

async function tile(outcome: Outcome) {
  const { data, info } = await sharp(outcome.case.image)
    .autoOrient()
    .resize({ ...PICTURE, fit: 'inside' })
    .toBuffer({ resolveWithObject: true });
  return sharp(marks(outcome, info))
    .composite([{ input: data, gravity: 'northwest', blend: 'dest-over' }])
    .png()
    .toBuffer();
}

export async function writeContactSheet(outcomes: Outcome[], file: string) {
  const tiles = await Promise.all(outcomes.map(tile));
  const cell = {
    width: PICTURE.width + 8,
    height: PICTURE.height + CAPTION_HEIGHT,
  };
  await mkdir(path.dirname(file), { recursive: true });
  await sharp({
    create: {
      width: cell.width * Math.min(COLUMNS, tiles.length),
      height: cell.height * Math.ceil(tiles.length / COLUMNS),
      channels: 3,
      background: '#DDDDDD',
    },
  })
    .composite(
      tiles.map((input, index) => ({
        input,
        left: cell.width * (index % COLUMNS),
        top: cell.height * Math.floor(index / COLUMNS),
      })),
    )
    .toFile(file);
}
