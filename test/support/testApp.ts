import { randomUUID } from 'node:crypto';
import { buildApp } from '../../server/src/app';
import { hashInstallId } from '../../server/src/http/auth';
import { modelReply } from './modelReply';

const agreeableModel = {
  coordinates: 'pixels',
  read: async () => JSON.stringify(modelReply()),
};

/** The real app. Give `db` and `billing`; bursts are allowed unless limited. */
export const buildTestApp = ({ limits = {}, ...options }) =>
  buildApp({
    model: agreeableModel,
    limits: { asksPerMinute: 100_000, ...limits },
    ...options,
  });

export function newInstall(id = randomUUID()) {
  return {
    id,
    hash: hashInstallId(id),
    headers: { authorization: `Install ${id}` },
  };
}
