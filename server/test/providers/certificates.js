// @peculiar/x509 requires this polyfill to be loaded first.
import 'reflect-metadata';
import { KeyObject, generateKeyPairSync } from 'node:crypto';
import * as x509 from '@peculiar/x509';
import { CompactSign } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const DER_NULL = new Uint8Array([5, 0]);

async function createCertificate({ name, issuer, isAuthority = false, extensions = [], validity }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const certificate = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01T00:00:00Z'),
    notAfter: new Date('2049-01-01T00:00:00Z'),
    ...validity,
    publicKey: keys.publicKey,
    signingKey: issuer?.privateKey ?? keys.privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [new x509.BasicConstraintsExtension(isAuthority), ...extensions],
  });
  return { certificate, privateKey: keys.privateKey };
}

function createMarkerExtensions(oid) {
  return [new x509.Extension(oid, false, DER_NULL)];
}

/** Creates a P-256 key pair whose private key has the format of an Apple `.p8` file. */
export function createSigningKeyPair() {
  const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return { privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }), publicKey };
}

/** Creates a self-signed TLS certificate for 127.0.0.1. */
export async function createTlsCredentials() {
  const { certificate, privateKey } = await createCertificate({
    name: '127.0.0.1',
    extensions: [new x509.SubjectAlternativeNameExtension([{ type: 'ip', value: '127.0.0.1' }])],
  });
  return {
    cert: certificate.toString('pem'),
    key: KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' }),
  };
}

/**
 * Creates a certificate chain with the App Store's structure, and a function that signs with it.
 * @param {{ intermediate?: object, leaf?: object }} [overrides] Options of `createCertificate`.
 */
export async function createAppStoreSigner(overrides = {}) {
  const root = await createCertificate({ name: 'Test Root', isAuthority: true });
  const intermediate = await createCertificate({
    name: 'Test Intermediate',
    issuer: root,
    isAuthority: true,
    extensions: createMarkerExtensions('1.2.840.113635.100.6.2.1'),
    ...overrides.intermediate,
  });
  const leaf = await createCertificate({
    name: 'Test Receipt Signing',
    issuer: intermediate,
    extensions: createMarkerExtensions('1.2.840.113635.100.6.11.1'),
    ...overrides.leaf,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    x5c,
    rootCertificate: root.certificate.toString('pem'),
    signPayload: (payload, header) =>
      new CompactSign(Buffer.from(JSON.stringify(payload)))
        .setProtectedHeader({ alg: 'ES256', x5c, ...header })
        .sign(leaf.privateKey),
  };
}
