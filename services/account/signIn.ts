import { z } from 'zod';
import type { AppServices } from '../appServices';

const signInSchema = z.object({
  token: z.string().min(1),
  uid: z.string().min(1),
  isNewAccount: z.boolean(),
});

export function requestCode({ api }: Pick<AppServices, 'api'>, email: string): Promise<void> {
  return api.post('/auth/code', { email });
}

export async function verifyCode(
  { api, session }: Pick<AppServices, 'api' | 'session'>,
  input: { email: string; code: string },
): Promise<{ isNewAccount: boolean }> {
  const { token, uid, isNewAccount } = await api.postJson('/auth/verify', input, signInSchema);
  await session.start({ token, uid });
  return { isNewAccount };
}
