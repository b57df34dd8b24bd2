import type {Dependencies} from '../dependencies.js';
import {defineRoute, type Route} from '../http/route.js';
import {createAccessTokens} from './accessTokens.js';
import {authEndpoints, type Session} from './endpoints.js';
import {logIn, signUp} from './passwordAccounts.js';
import {confirmPasswordReset, requestPasswordReset} from './passwordReset.js';
import {logInWithPlatform} from './platformAccounts.js';
import {createRateLimiter, getClientKey} from './rateLimiter.js';
import {revokeRefreshTokenFamily, rotateRefreshToken, type RefreshGrant} from './refreshTokens.js';

export function createAuthRoutes(dependencies: Dependencies): Route[] {
  const {database, clock, tokenSecret} = dependencies;
  const accessTokens = createAccessTokens(tokenSecret, clock);
  const clientLimiter = createRateLimiter(dependencies, 'perClient');
  const loginLimiter = createRateLimiter(dependencies, 'loginPerAddress');
  const resetRequestLimiter = createRateLimiter(dependencies, 'resetRequestPerAddress');
  const resetConfirmLimiter = createRateLimiter(dependencies, 'resetConfirmPerAddress');

  function createSession(grant: RefreshGrant): Session {
    return {...grant, accessToken: accessTokens.sign(grant.userId)};
  }

  return [
    defineRoute(authEndpoints.signUp, async ({body, clientIp}) => {
      await clientLimiter.consume(getClientKey(clientIp));
      return createSession(await signUp(dependencies, body));
    }),

    defineRoute(authEndpoints.logIn, async ({body, clientIp}) => {
      await clientLimiter.consume(getClientKey(clientIp));
      await loginLimiter.consume(body.email);
      const grant = await logIn(dependencies, body);
      await loginLimiter.reset(body.email);
      return createSession(grant);
    }),

    defineRoute(authEndpoints.logInWithPlatform, async ({body, clientIp}) => {
      await clientLimiter.consume(getClientKey(clientIp));
      return createSession(await logInWithPlatform(dependencies, body));
    }),

    defineRoute(authEndpoints.refreshSession, async ({body}) =>
      createSession(await rotateRefreshToken(dependencies, body.refreshToken)),
    ),

    defineRoute(authEndpoints.logOut, ({body}) =>
      revokeRefreshTokenFamily(database, body.refreshToken),
    ),

    defineRoute(authEndpoints.requestPasswordReset, async ({body, clientIp}) => {
      await clientLimiter.consume(getClientKey(clientIp));
      await resetRequestLimiter.consume(body.email);
      await requestPasswordReset(database, body.email);
    }),

    defineRoute(authEndpoints.confirmPasswordReset, async ({body, clientIp}) => {
      await clientLimiter.consume(getClientKey(clientIp));
      await resetConfirmLimiter.consume(body.email);
      const grant = await confirmPasswordReset(dependencies, body);
      await loginLimiter.reset(body.email);
      return createSession(grant);
    }),
  ];
}
