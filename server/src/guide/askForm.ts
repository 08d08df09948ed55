import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  goalTextSchema,
  languageSchema,
  platformSchema,
  previousGuideSchema,
  type Question,
} from '../../../contract/guide';
import { LIMITS } from '../../../contract/limits';
import { ApiError } from '../apiError';
import { jsonText } from './jsonText';

const PART_LIMITS = {
  files: 1,
  fileSize: LIMITS.imageBytes,
  fields: 8,
  fieldSize: 32 * 1024,
};
const MAX_FORM_BYTES =
  PART_LIMITS.fileSize + PART_LIMITS.fields * PART_LIMITS.fieldSize;

export const askFormSchema = z.object({
  image: z
    .custom<Buffer>(Buffer.isBuffer, 'Attach the screenshot as a file')
    .meta({ type: 'string', format: 'binary' })
    .describe('JPEG, PNG or WebP'),
  goal: goalTextSchema.optional(),
  previous: jsonText
    .pipe(previousGuideSchema.nullable())
    .optional()
    .describe(
      'JSON of the last guide for this goal: {summary, steps: [{text}]}',
    ),
  language: languageSchema.default('en'),
  platform: platformSchema.optional(),
});

const tooLarge = () =>
  new ApiError(
    'image_too_large',
    `The picture is larger than ${LIMITS.imageBytes / 2 ** 20} MB.`,
  );

async function readParts(request: FastifyRequest) {
  const parts: Record<string, unknown> = {};
  try {
    for await (const part of request.parts({ limits: PART_LIMITS })) {
      const value = part.type === 'file' ? await part.toBuffer() : part.value;
      parts[part.fieldname] =
        typeof value === 'string' ? value.trim() || undefined : value;
    }
  } catch (error) {
    const { RequestFileTooLargeError } = request.server.multipartErrors;
    throw error instanceof RequestFileTooLargeError
      ? tooLarge()
      : new ApiError(
          'bad_request',
          'Send a complete multipart/form-data body with one picture.',
        );
  }
  return parts;
}

/** Reads the upload into memory; nothing is written to disk. */
export async function readAskForm(request: FastifyRequest) {
  if (Number(request.headers['content-length']) > MAX_FORM_BYTES) {
    throw tooLarge();
  }
  const form = askFormSchema.safeParse(await readParts(request));
  if (!form.success) {
    const faults = form.error.issues.map(
      ({ path, message }) => `${path.join('.')}: ${message}.`,
    );
    throw new ApiError('bad_request', faults.join(' '));
  }
  const { image, goal, previous, language, platform } = form.data;
  const question: Question = {
    goal: goal ?? null,
    previous: previous ?? null,
    language,
    platform: platform ?? null,
  };
  return { image, question };
}
