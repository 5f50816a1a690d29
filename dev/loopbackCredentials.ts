import { generateKeyPairSync } from 'node:crypto';
import { generate } from 'selfsigned';

const IP_ADDRESS_NAME_TYPE = 7;

/** Creates a self-signed TLS certificate for 127.0.0.1. */
export function createLoopbackCertificate(): { key: string; cert: string } {
  const { private: key, cert } = generate([{ name: 'commonName', value: 'localhost' }], {
    keySize: 2048,
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  return { key, cert };
}

export function createApnsSigningKey(): string {
  const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return privateKey.export({ type: 'pkcs8', format: 'pem' }).toString();
}
