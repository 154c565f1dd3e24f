import { writeFileSync } from 'node:fs';
import { generate } from 'selfsigned';
import { createTemporaryDirectory } from './temporary-directory.js';

const IP_ADDRESS_NAME_TYPE = 7;

/** Writes a self-signed certificate for 127.0.0.1, which lasts until the current test ends. */
export async function createCertificate() {
  const { cert, private: key } = await generate([{ name: 'commonName', value: 'localhost' }], {
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  const directory = createTemporaryDirectory();
  const certPath = `${directory}/cert.pem`;
  const keyPath = `${directory}/key.pem`;
  writeFileSync(certPath, cert);
  writeFileSync(keyPath, key);
  return { cert, certPath, keyPath };
}
