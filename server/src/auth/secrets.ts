import {createHmac} from 'node:crypto';

type HashPurpose = 'refreshToken' | 'refreshTokenSuccessor' | 'resetCode' | 'rateLimitKey';

/** A keyed hash, so that a copy of the database does not reveal even a short or guessable value. */
export function hashSecret(tokenSecret: string, purpose: HashPurpose, value: string): string {
  // The NUL cannot occur in a JWT, whose signature uses the same key.
  return createHmac('sha256', tokenSecret).update(`${purpose}\0${value}`).digest('base64url');
}
