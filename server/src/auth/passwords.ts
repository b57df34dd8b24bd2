import argon2 from 'argon2';

/** OWASP's parameters for argon2id. The library's default takes 64 MB per concurrent hash. */
const ARGON2_OPTIONS = {memoryCost: 19 * 1024, timeCost: 2, parallelism: 1};

export function hashPassword(password: string): Promise<string> {
  // Keyboards differ in how they encode an accented letter.
  return argon2.hash(password.normalize('NFKC'), ARGON2_OPTIONS);
}

/** Takes as long without a `passwordHash` as with one, so timing does not reveal an account. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return argon2.verify(passwordHash, password.normalize('NFKC'));
}
