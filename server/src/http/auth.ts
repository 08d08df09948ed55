import { createHash } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { ApiError } from '../apiError';

declare module 'fastify' {
  interface FastifyRequest {
    installHash: string;
  }
}

const installIdSchema = z.guid();

/** The id is a credential, so only its hash goes any further. */
export const hashInstallId = (installId: string) =>
  createHash('sha256').update(installId.toLowerCase()).digest('hex');

/** An `onRequest` hook that sets `request.installHash`. */
export async function identifyInstall(request: FastifyRequest) {
  const installId = installIdSchema.safeParse(
    request.headers.authorization?.match(/^Install +(\S+)$/i)?.[1],
  );
  if (!installId.success) {
    throw new ApiError(
      'unknown_install',
      'Send the header "Authorization: Install <uuid>".',
    );
  }
  request.installHash = hashInstallId(installId.data);
}
