import { useEffect, useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useDevice } from '../../contexts/ServicesContext';
import { useCookSession } from '../../hooks/cooking/useCookSession';
import { useStackNavigation } from '../../navigation/stack';

/** Offers the session that an earlier launch left open, and opens it when its timer is tapped. */
export function ResumeCookingPrompt() {
  const navigation = useStackNavigation();
  const { notifications } = useDevice();
  const session = useCookSession();
  const [isAnswered, setIsAnswered] = useState(false);
  // Once there has been no session, any later one was started by this launch.
  if (session === null && !isAnswered) setIsAnswered(true);

  const hasSession = Boolean(session);
  useEffect(() => {
    if (!hasSession) return;
    return notifications.subscribeToPresses('timers', () => {
      setIsAnswered(true);
      navigation.navigate('CookMode', undefined, { pop: true });
    });
  }, [hasSession, notifications, navigation]);

  if (!session || isAnswered) return null;
  const { recipe, stepIndex } = session;
  return (
    <ConfirmDialog
      title="Carry on cooking?"
      message={`You were on step ${stepIndex + 1} of ${recipe.title}.`}
      confirmLabel="Resume"
      cancelLabel="Not now"
      onConfirm={() => {
        setIsAnswered(true);
        navigation.navigate('CookMode');
      }}
      onCancel={() => setIsAnswered(true)}
    />
  );
}
