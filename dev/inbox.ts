import { SIGN_IN_CODE_LENGTH } from '../shared/limits';
import { INBOX_PATH } from './paths.mts';

export interface SignInCode {
  email: string;
  code: string;
}

interface InboxMessage {
  to: { address: string }[];
  text: string;
}

const CODE_PATTERN = new RegExp(`\\b\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

/** Returns the newest code in the local inbox, or the newest that was sent to `email`. */
export async function fetchLatestSignInCode(
  previewUrl: string,
  email?: string,
): Promise<SignInCode | null> {
  const query = new URLSearchParams({ sort: 'desc', limit: '1' });
  if (email) query.set('to.address', email);
  const response = await fetch(new URL(`${INBOX_PATH}/api/email?${query.toString()}`, previewUrl));
  if (!response.ok) throw new Error(`The inbox responded with status ${response.status}`);

  const [message] = (await response.json()) as InboxMessage[];
  const recipient = message?.to[0];
  const code = message?.text.match(CODE_PATTERN)?.[0];
  return recipient && code ? { email: recipient.address, code } : null;
}
