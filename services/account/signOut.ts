import type { AppServices } from '../appServices';

type Services = Pick<AppServices, 'api' | 'session' | 'isOnline'>;

/** Ends the session without waiting for the server, so that it also works offline. */
export async function signOut(services: Services): Promise<void> {
  const state = services.session.getState();
  await services.session.end();
  if (state.status === 'signed_in') revokeToken(services, state.credentials.token);
}

/**
 * Tries now, and again on each reconnection until one call succeeds. The token stays in memory
 * only: if the app closes first, no copy is left and the server expires it when idle.
 */
function revokeToken({ api, isOnline }: Services, token: string): void {
  const unsubscribe = isOnline.subscribe(sendRevocation);
  sendRevocation();

  function sendRevocation() {
    api.delete('/auth/session', { token }).then(unsubscribe, () => undefined);
  }
}
