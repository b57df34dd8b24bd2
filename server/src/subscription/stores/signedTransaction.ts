import type {X509Certificate} from 'node:crypto';
import {
  Environment,
  SignedDataVerifier,
  VerificationException,
} from '@apple/app-store-server-library';
import {APPLICATION_ID} from './products.js';

export interface SignedTransactionConfig {
  appId: number;
  rootCertificate: X509Certificate;
}

/** Excludes Xcode's environments, for which `SignedDataVerifier` skips the signature check. */
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

/**
 * Online checks require a certificate that is valid now. StoreKit returns cached transactions, whose
 * certificate may have expired since they were signed.
 */
const ENABLE_ONLINE_CHECKS = false;

/**
 * Resolves to `<environment>:<original transaction id>`, or to `null` if the App Store did not sign
 * `signedTransaction` for this app. Renewals and plan changes have the same result.
 */
export async function authenticateTransaction(
  {appId, rootCertificate}: SignedTransactionConfig,
  signedTransaction: string,
): Promise<string | null> {
  for (const environment of ENVIRONMENTS) {
    const verifier = new SignedDataVerifier(
      [rootCertificate.raw],
      ENABLE_ONLINE_CHECKS,
      environment,
      APPLICATION_ID,
      appId,
    );
    try {
      const {originalTransactionId} = await verifier.verifyAndDecodeTransaction(signedTransaction);
      return `${environment}:${originalTransactionId}`;
    } catch (error) {
      if (!(error instanceof VerificationException)) {
        throw error;
      }
    }
  }
  return null;
}
