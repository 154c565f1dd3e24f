import { z } from 'zod';
import { SIGN_IN_CODE_LENGTH } from '../shared/limits';

const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = 'Enter an address such as name@example.com';
/** Catches slips of the keyboard. The server decides what an address is. */
const EMAIL_PATTERN = /^[^\s@,]+@(?:[^\s@.,]+\.)+[^\s@.,]{2,}$/;
const CODE_PATTERN = new RegExp(`\\d{${SIGN_IN_CODE_LENGTH}}`);

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, { error: 'Enter your email address', abort: true })
    .max(MAX_EMAIL_LENGTH, { error: INVALID_EMAIL_MESSAGE, abort: true })
    .regex(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE),
});

/** Returns the code in typed or pasted `text`, or the digits so far if it is incomplete. */
export function extractSignInCode(text: string): string {
  const compactText = text.normalize('NFKC').replace(/[\s-]/g, '');
  return (
    CODE_PATTERN.exec(compactText)?.[0] ??
    compactText.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH)
  );
}
