import { X509Certificate } from 'node:crypto';
import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';
import { compactVerify, decodeJwt, decodeProtectedHeader } from 'jose';

// Apple's roots also issue certificates whose keys developers hold. These extensions identify the
// App Store's signing certificate and its issuer.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const WWDR_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const CHAIN_LENGTH = 3;

function hasExtension(certificate, oid) {
  const { extensions = [] } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
  return extensions.some(({ extnID }) => extnID === oid);
}

function isIssuedBy(certificate, issuer) {
  return issuer.ca && certificate.issuer === issuer.subject && certificate.verify(issuer.publicKey);
}

function isValidAt(certificate, timeMs) {
  return Date.parse(certificate.validFrom) <= timeMs && timeMs <= Date.parse(certificate.validTo);
}

/**
 * Verifies data signed by the App Store and returns its payload; rejects otherwise. Certificates
 * must be valid at the payload's `signedDate`, because a device keeps a transaction for longer
 * than its signing certificate is valid.
 * @param {string} jws
 * @param {X509Certificate[]} trustedRoots The root in the JWS header is ignored.
 * @returns {Promise<object>}
 */
export async function verifyAppleJws(jws, trustedRoots) {
  const { x5c } = decodeProtectedHeader(jws);
  if (x5c?.length !== CHAIN_LENGTH) {
    throw new Error(`x5c must contain ${CHAIN_LENGTH} certificates`);
  }
  const [leaf, intermediate] = x5c
    .slice(0, 2)
    .map((encoded) => new X509Certificate(Buffer.from(encoded, 'base64')));

  const root = trustedRoots.find((candidate) => isIssuedBy(intermediate, candidate));
  if (!root || !isIssuedBy(leaf, intermediate)) {
    throw new Error('x5c does not chain to a certificate in trustedRoots');
  }
  if (
    !hasExtension(leaf, RECEIPT_SIGNING_OID) ||
    !hasExtension(intermediate, WWDR_INTERMEDIATE_OID)
  ) {
    throw new Error('x5c lacks the App Store certificate extensions');
  }

  await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const payload = decodeJwt(jws);
  if (![leaf, intermediate, root].every((member) => isValidAt(member, payload.signedDate))) {
    throw new Error(`A certificate is not valid at signedDate ${payload.signedDate}`);
  }
  return payload;
}
