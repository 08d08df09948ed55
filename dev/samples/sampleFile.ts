import path from 'node:path';
import type { Sample } from './catalog';

export const sampleFile = (sample: Sample) =>
  path.join(__dirname, '../..', sample.image);
