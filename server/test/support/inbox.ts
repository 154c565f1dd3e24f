import assert from 'node:assert';
import { MailDev } from 'maildev';
import { findFreePort } from './free-port.js';

export type Inbox = Awaited<ReturnType<typeof startInbox>>;

/** Starts a real SMTP server on loopback, with TLS if given a certificate. */
export async function startInbox(tls?: { certPath: string; keyPath: string }) {
  const port = await findFreePort();
  const maildev = new MailDev({
    smtp: port,
    ip: '127.0.0.1',
    disableWeb: true,
    silent: true,
    ...(tls && { incomingSecure: true, incomingCert: tls.certPath, incomingKey: tls.keyPath }),
  });
  const { storage } = await maildev.start();

  async function findEmails(address: string) {
    const emails = await storage.getAll();
    return emails.filter(email => email.to.some(recipient => recipient.address === address));
  }

  async function getLatestCode(address: string): Promise<string> {
    const code = (await findEmails(address)).at(-1)?.text?.match(/\d{6}/)?.[0];
    assert(code, `The inbox has no code for ${address}`);
    return code;
  }

  return {
    url: `${tls ? 'smtps' : 'smtp'}://127.0.0.1:${port}`,
    findEmails,
    getLatestCode,
    stop: () => maildev.stop(),
  };
}
