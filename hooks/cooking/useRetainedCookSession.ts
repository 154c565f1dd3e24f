import { useState } from 'react';
import type { CookSession } from '../../domain/cooking/cookEvent';
import { useCookSession } from './useCookSession';

/** Keeps returning the session after it ends, so that a screen has content while it slides out. */
export function useRetainedCookSession(): CookSession | null {
  const session = useCookSession() ?? null;
  const [retainedSession, setRetainedSession] = useState(session);
  if (session && session !== retainedSession) setRetainedSession(session);
  return session ?? retainedSession;
}
