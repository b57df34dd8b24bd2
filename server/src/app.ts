import express, {type Express} from 'express';
import helmet from 'helmet';
import {createAccessTokens} from './auth/accessTokens.js';
import {createAuthenticate} from './auth/authenticate.js';
import type {Dependencies} from './dependencies.js';
import {createErrorHandler} from './http/errorHandler.js';
import {ProblemError} from './http/ProblemError.js';
import {createRequestLogger} from './http/requestLogger.js';
import {createRouter} from './http/router.js';
import {createRoutes} from './routes.js';

export function createApp(dependencies: Dependencies): Express {
  const {database, clock, logger, tokenSecret, trustedProxyCount} = dependencies;
  const authenticate = createAuthenticate(database, createAccessTokens(tokenSecret, clock));

  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.use(createRequestLogger(logger), helmet());
  app.use(createRouter(createRoutes(dependencies), authenticate));
  app.use(() => {
    throw new ProblemError('not_found', 'No route matches the method and path');
  });
  app.use(createErrorHandler(logger));
  return app;
}
