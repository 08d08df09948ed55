import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import fastify, { type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { BillingProvider } from './billing/billingProvider';
import { billingRoutes } from './billing/billingRoutes';
import { createEntitlements } from './billing/entitlements';
import type { Db } from './db/database';
import { guideRoutes } from './guide/guideRoutes';
import type { VisionModel } from './guide/visionModel';
import { identifyInstall } from './http/auth';
import { burstLimit } from './http/burstLimit';
import { refuseUnknownRoute, sendError } from './http/errorHandler';
import { hangUpWhenClosing } from './http/hangUpWhenClosing';
import { healthRoute } from './http/healthRoute';
import { lingerForUpload } from './http/lingerForUpload';
import { privateLogger, type LogOptions } from './http/logging';
import { OPEN_API } from './http/openApi';
import {
  DEFAULT_LIMITS,
  INSTALLS_PER_ADDRESS,
  type ServerLimits,
} from './serverLimits';
import { usageRoutes } from './usage/usageRoutes';

export interface AppOptions {
  db: Db;
  model: VisionModel;
  billing: BillingProvider;
  limits?: Partial<ServerLimits>;
  /** The proxies whose `X-Forwarded-For` is believed. */
  trustProxy?: boolean | string[];
  /** Silent, unless given. */
  log?: LogOptions;
}

/** Not yet listening. The caller still owns `db`, and closes it after the app. */
export function buildApp(options: AppOptions): FastifyInstance {
  const { db, model, billing, trustProxy, log } = options;
  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const entitlements = createEntitlements(db, billing);

  const app = fastify({
    logger: log && privateLogger(log),
    trustProxy,
    requestTimeout: 60_000,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(refuseUnknownRoute);
  app.decorateRequest('installHash', '');
  app.addHook('onSend', lingerForUpload);
  hangUpWhenClosing(app);

  app.register(swagger, OPEN_API);
  app.register(rateLimit, { global: false });
  app.register(healthRoute, { db });
  app.register(async api => {
    const perAddress = limits.asksPerMinute * INSTALLS_PER_ADDRESS;
    api.addHook('onRequest', burstLimit(api, perAddress));
    api.addHook('onRequest', identifyInstall);
    api.register(guideRoutes, { db, model, entitlements, limits });
    api.register(usageRoutes, { db });
    api.register(billingRoutes, { db, provider: billing, entitlements });
  });
  return app;
}
