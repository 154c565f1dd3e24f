import { useUploadQueue } from '../hooks/capture/useUploadQueue';
import { useTimerNotifications } from '../hooks/cooking/useTimerNotifications';
import { useCatalogueUpdates } from '../hooks/recipes/useCatalogueUpdates';
import { useReminders } from '../hooks/reminders/useReminders';
import { ResumeCookingPrompt } from '../screens/cook/ResumeCookingPrompt';

/** The work that goes on whichever screen is open. */
export function BackgroundTasks() {
  useCatalogueUpdates();
  useUploadQueue();
  useReminders();
  useTimerNotifications();
  return <ResumeCookingPrompt />;
}
