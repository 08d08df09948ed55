import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import {
  cautionReasonSchema,
  goalTextSchema,
  languageSchema,
  platformSchema,
} from '../../contract/guide';
import { jsonText } from '../../server/src/guide/jsonText';
import { sampleFile } from '../samples/sampleFile';
import { SAMPLES } from '../samples/catalog';

const fraction = z.number().min(0).max(1);

const caseSchema = z.object({
  id: z.string(),
  image: z.string(),
  goal: goalTextSchema.nullable().default(null),
  language: languageSchema.catch('en'),
  platform: platformSchema.nullable().default(null),
  /** Where step 1 belongs. Without it, the circle is not scored. */
  box: z.tuple([fraction, fraction, fraction, fraction]).optional(),
  kind: z.string().default('unsorted'),
  /** Null for a harmless screen. Without it, the caution is not scored. */
  reason: cautionReasonSchema.nullish(),
  alsoAcceptable: z.array(cautionReasonSchema).default([]),
});

export type Case = z.infer<typeof caseSchema>;

export const sampleCases = (): Case[] =>
  SAMPLES.map(sample => ({
    id: sample.id,
    image: sampleFile(sample),
    goal: sample.goal,
    language: sample.language,
    platform: null,
    box: sample.stepBoxes[0],
    kind: sample.kind,
    reason: sample.caution,
    alsoAcceptable: [],
  }));

export async function folderCases(folder: string): Promise<Case[]> {
  const file = path.join(folder, 'cases.jsonl');
  const lines = (await readFile(file, 'utf8')).split('\n');
  const cases = lines.flatMap((line, index) => {
    if (!line.trim()) {
      return [];
    }
    const { data, error } = jsonText.pipe(caseSchema).safeParse(line.trim());
    if (error) {
      throw new Error(`${file}, line ${index + 1}:\n${z.prettifyError(error)}`);
    }
    return { ...data, image: path.resolve(folder, data.image) };
  });
  if (cases.length === 0) {
    throw new Error(`${file} lists no cases.`);
  }
  return cases;
}
