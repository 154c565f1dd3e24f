import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { VoiceRecording, type StopReason } from '../../services/capture/voiceRecording';
import { useIsAppActive } from './useIsAppActive';

export type { RecordingProblem } from '../../services/capture/voiceRecording';

const STOP_MESSAGES: Partial<Record<StopReason, string>> = {
  time_limit: 'That’s a minute. Record again afterwards for anything else.',
  interrupted: 'The recording was interrupted. We kept what you’d said.',
};

/** Records until stopped, interrupted or out of time. Unmounting discards a recording in progress. */
export function useVoiceRecording(onQueued: (captureId: string) => void) {
  const services = useServices();
  const showToast = useShowToast();
  const isAppActive = useIsAppActive();
  const [recording] = useState(() => new VoiceRecording(services));
  const state = useSyncExternalStore(recording.subscribe, recording.getState);

  const reportQueued = useEffectEvent((captureId: string, stopReason: StopReason) => {
    const message = STOP_MESSAGES[stopReason];
    if (message !== undefined) showToast({ message });
    onQueued(captureId);
  });

  useEffect(() => {
    if (state.status === 'queued') reportQueued(state.captureId, state.stopReason);
  }, [state]);

  useEffect(() => {
    if (!isAppActive) void recording.stop('interrupted');
  }, [isAppActive, recording]);

  // The screen's auto-lock would interrupt a recording that was started with a tap.
  useEffect(() => {
    if (state.status !== 'recording') return;
    const { keepAwake } = services.device;
    keepAwake.activate();
    return () => keepAwake.deactivate();
  }, [state.status, services]);

  useEffect(() => () => void recording.cancel(), [recording]);

  return {
    state,
    startRecording: () => recording.start(),
    stopRecording: () => void recording.stop('finished'),
  };
}
