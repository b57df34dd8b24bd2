import {X509Certificate} from 'node:crypto';
import {isWithinInterval} from 'date-fns';
import {decodeProtectedHeader, jwtVerify} from 'jose';
import {z} from 'zod';
import {hasExtension} from './certificateExtensions.js';
import {APPLICATION_ID} from './products.js';

/** 1.2.840.113635.100.6.2.1, which marks Apple's developer relations authority. */
const INTERMEDIATE_OID_HEX = '2a864886f76364060201';
/** 1.2.840.113635.100.6.11.1. Without it, a developer's own certificate could sign transactions. */
const APP_STORE_OID_HEX = '2a864886f76364060b01';

const certificateSchema = z
  .string()
  .transform(base64 => new X509Certificate(Buffer.from(base64, 'base64')));
/** The last entry is the root, which the configured one replaces. */
const headerSchema = z.object({x5c: z.tuple([certificateSchema, certificateSchema, z.string()])});
const transactionSchema = z.object({
  bundleId: z.literal(APPLICATION_ID),
  environment: z.enum(['Production', 'Sandbox']),
  originalTransactionId: z.string().regex(/^\d+$/),
  signedDate: z.number(),
});

export type SignedTransaction = z.infer<typeof transactionSchema>;

/** Rejects if `jws` is malformed, or the first certificate in its header did not sign it. */
async function decodeTransaction(
  jws: string,
): Promise<{transaction: SignedTransaction; leaf: X509Certificate; intermediate: X509Certificate}> {
  const [leaf, intermediate] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const {payload} = await jwtVerify(jws, leaf.publicKey, {algorithms: ['ES256']});
  return {transaction: transactionSchema.parse(payload), leaf, intermediate};
}

function isIssuedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

/** Resolves to `null` unless the App Store signed `jws` for this app. */
export async function verifySignedTransaction(
  jws: string,
  root: X509Certificate,
): Promise<SignedTransaction | null> {
  const decoded = await decodeTransaction(jws).catch(() => null);
  if (decoded === null) {
    return null;
  }
  const {transaction, leaf, intermediate} = decoded;
  const isTrusted =
    isIssuedBy(intermediate, root) &&
    isIssuedBy(leaf, intermediate) &&
    hasExtension(intermediate, INTERMEDIATE_OID_HEX) &&
    hasExtension(leaf, APP_STORE_OID_HEX) &&
    // StoreKit returns cached transactions, whose certificates may have expired since `signedDate`.
    [leaf, intermediate, root].every(({validFrom, validTo}) =>
      isWithinInterval(transaction.signedDate, {start: validFrom, end: validTo}),
    );
  return isTrusted ? transaction : null;
}
