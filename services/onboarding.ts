import type { FlagStore } from '../platform/storage';

export const ONBOARDING_COMPLETED_FLAG = 'onboardingCompleted';

export async function isOnboardingCompleted(flags: FlagStore): Promise<boolean> {
  return (await flags.get(ONBOARDING_COMPLETED_FLAG)) === 'true';
}

export function completeOnboarding(flags: FlagStore): Promise<void> {
  return flags.set(ONBOARDING_COMPLETED_FLAG, 'true');
}
