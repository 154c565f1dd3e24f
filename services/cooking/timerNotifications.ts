import type { CookSession } from '../../domain/cooking/cookEvent';
import type { LocalNotification } from '../../platform/notifications';

/** Returns one notification for each timer of `session` that is still running at `now`. */
export function buildTimerNotifications(
  { recipe, timers }: Pick<CookSession, 'recipe' | 'timers'>,
  now: Date,
): LocalNotification[] {
  return timers.flatMap(timer =>
    timer.status === 'running' && timer.endsAt > now.getTime()
      ? {
          id: `step-${timer.stepIndex}`,
          title: 'Time’s up',
          body: `${recipe.title}, step ${timer.stepIndex + 1}`,
          deliverAt: new Date(timer.endsAt),
        }
      : [],
  );
}
