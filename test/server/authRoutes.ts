import type {SessionTokens} from '../../src/services/interfaces';
import {Problem} from './problem';
import type {AddRoute} from './routing';
import {addAccount, type ServerAccount, type ServerState} from './serverState';

/** The code that every password reset request issues. */
export const RESET_CODE = '12345678';

function issueAccessToken(state: ServerState, userId: string): string {
  const accessToken = `access-${state.accessTokens.size + 1}`;
  state.accessTokens.set(accessToken, {userId, isExpired: false});
  return accessToken;
}

function issueRefreshToken(
  state: ServerState,
  userId: string,
  family = {isRevoked: false},
): string {
  const refreshToken = `refresh-${state.refreshTokens.size + 1}`;
  state.refreshTokens.set(refreshToken, {userId, family, successor: null});
  return refreshToken;
}

function issueTokens(state: ServerState, {profile: {id: userId}}: ServerAccount): SessionTokens {
  return {
    userId,
    accessToken: issueAccessToken(state, userId),
    refreshToken: issueRefreshToken(state, userId),
  };
}

function rotateRefreshToken(state: ServerState, refreshToken: string): SessionTokens {
  const token = state.refreshTokens.get(refreshToken);
  if (token?.successor && state.refreshTokens.get(token.successor)?.successor) {
    token.family.isRevoked = true;
  }
  if (!token || token.family.isRevoked || !state.accounts.has(token.userId)) {
    throw new Problem(401, 'invalid_refresh_token');
  }
  const {userId, family} = token;
  token.successor ??= issueRefreshToken(state, userId, family);
  return {userId, accessToken: issueAccessToken(state, userId), refreshToken: token.successor};
}

export function revokeRefreshTokens(state: ServerState, account: ServerAccount): void {
  state.refreshTokens.forEach(({userId, family}) => {
    family.isRevoked ||= userId === account.profile.id;
  });
}

export function addAuthRoutes(addRoute: AddRoute, state: ServerState): void {
  function findPasswordAccount(email: string): ServerAccount | undefined {
    return [...state.accounts.values()].find(
      ({profile, password}) =>
        password !== null && profile.email.toLowerCase() === email.toLowerCase(),
    );
  }

  addRoute('post', '/auth/signup', 201, ({body}) => {
    if (findPasswordAccount(body.email)) {
      throw new Problem(409, 'email_taken');
    }
    return issueTokens(state, addAccount(state, body.email, body.password));
  });

  addRoute('post', '/auth/login', 200, ({body}) => {
    const account = findPasswordAccount(body.email);
    if (account?.password !== body.password) {
      throw new Problem(401, 'invalid_credentials');
    }
    return issueTokens(state, account);
  });

  addRoute('post', '/auth/platform', 200, ({body: {provider, identityToken}}) => {
    const [prefix, tokenProvider, subject] = identityToken.split(':');
    if (prefix !== 'fake' || tokenProvider !== provider || !subject) {
      throw new Problem(401, 'invalid_identity_token');
    }
    const account =
      [...state.accounts.values()].find(candidate => candidate.identityToken === identityToken) ??
      addAccount(state, `${subject}@example.com`, null);
    account.identityToken = identityToken;
    return issueTokens(state, account);
  });

  addRoute('post', '/auth/refresh', 200, ({body}) => rotateRefreshToken(state, body.refreshToken));

  addRoute('post', '/auth/logout', 204, ({body}) => {
    const token = state.refreshTokens.get(body.refreshToken);
    if (token) {
      token.family.isRevoked = true;
    }
  });

  addRoute('post', '/auth/password-reset/request', 202, ({body}) => {
    const account = findPasswordAccount(body.email);
    if (account) {
      account.resetCode = RESET_CODE;
    }
  });

  addRoute('post', '/auth/password-reset/confirm', 200, ({body}) => {
    const account = findPasswordAccount(body.email);
    if (account?.resetCode !== body.code) {
      throw new Problem(400, 'invalid_reset_code');
    }
    account.password = body.password;
    account.resetCode = null;
    revokeRefreshTokens(state, account);
    return issueTokens(state, account);
  });
}
