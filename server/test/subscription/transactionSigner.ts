import {generateKeyPairSync, X509Certificate, type KeyObject} from 'node:crypto';
import {SignJWT, type JWTPayload} from 'jose';
import jsrsasign from 'jsrsasign';

export interface TransactionSigner {
  rootCertificate: X509Certificate;
  /** The leaf, intermediate and root certificates in base64. */
  chain: string[];
  signPayload(payload: JWTPayload, x5c?: string[]): Promise<string>;
}

interface Identity {
  name: string;
  publicKey: KeyObject;
  privateKey: KeyObject;
}

/** The extensions that mark Apple's intermediate certificate and the App Store's signing one. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APP_STORE_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = '0500';
const AUTHORITY_EXTENSION = {extname: 'basicConstraints', cA: true};

function createIdentity(name: string): Identity {
  return {name, ...generateKeyPairSync('ec', {namedCurve: 'P-256'})};
}

function issueCertificate(
  subject: Identity,
  issuer: Identity,
  extensions: {extname: string}[],
): X509Certificate {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    serial: {int: 1},
    subject: {str: `/CN=${subject.name}`},
    issuer: {str: `/CN=${issuer.name}`},
    notbefore: '200101000000Z',
    notafter: '210101000000Z',
    sbjpubkey: subject.publicKey.export({type: 'spki', format: 'pem'}).toString(),
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey.export({type: 'pkcs8', format: 'pem'}).toString(),
  });
  return new X509Certificate(certificate.getPEM());
}

/** Creates a certificate chain with the structure of the App Store's, valid during 2020. */
export function createTransactionSigner({
  intermediateOid = INTERMEDIATE_OID,
  leafOid = APP_STORE_OID,
} = {}): TransactionSigner {
  const root = createIdentity('Root');
  const intermediate = createIdentity('Intermediate');
  const leaf = createIdentity('Leaf');
  const intermediateExtension = {extname: intermediateOid, extn: DER_NULL};
  const leafExtension = {extname: leafOid, extn: DER_NULL};
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
  const chain = [
    issueCertificate(leaf, intermediate, [leafExtension]),
    issueCertificate(intermediate, root, [AUTHORITY_EXTENSION, intermediateExtension]),
    rootCertificate,
  ].map(certificate => certificate.raw.toString('base64'));

  return {
    rootCertificate,
    chain,
    signPayload: (payload, x5c = chain) =>
      new SignJWT({signedDate: Date.parse('2020-06-01T00:00:00Z'), ...payload})
        .setProtectedHeader({alg: 'ES256', x5c})
        .sign(leaf.privateKey),
  };
}
