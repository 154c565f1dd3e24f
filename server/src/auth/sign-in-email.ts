import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../../../shared/limits.js';
import type { EmailContent } from '../mail/mail.service.js';

export function renderSignInEmail(code: string): EmailContent {
  const introduction = 'Enter this code in Stillgood to sign in:';
  const validity = `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`;
  const reassurance = 'If you did not ask for it, you can ignore this email.';

  return {
    subject: 'Your Stillgood sign-in code',
    text: `${introduction}\n\n${code}\n\n${validity} ${reassurance}\n`,
    html: `<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 32px 24px; font: 16px/1.5 system-ui, sans-serif">
    <h1 style="font: bold 24px Georgia, serif">Stillgood</h1>
    <p>${introduction}</p>
    <p style="font-size: 32px; font-weight: bold; letter-spacing: 6px">${code}</p>
    <p>${validity} ${reassurance}</p>
  </body>
</html>`,
  };
}
