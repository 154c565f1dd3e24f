import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import type { AppServices } from '../services/appServices';

const SAVE_FAILED_MESSAGE = 'That wasn’t saved. Check your phone’s free space and try again.';

interface ActionOptions<Input, Result> {
  onSuccess?: (result: Result, input: Input) => void;
  /** Replaces the default toast, which says that nothing was saved. */
  onError?: (error: Error) => void;
  /** Ignores `run` while an earlier run is pending, so that a double tap acts once. */
  isExclusive?: boolean;
}

/** Binds a service function to the app's services as a mutation whose failure is always shown. */
export function useAction<Result, Input = void>(
  action: (services: AppServices, input: Input) => Promise<Result>,
  { onSuccess, onError, isExclusive = false }: ActionOptions<Input, Result> = {},
) {
  const services = useServices();
  const showToast = useShowToast();
  const isRunningRef = useRef(false);

  const { mutate, isPending, isSuccess, error, reset } = useMutation({
    mutationFn: (input: Input) => action(services, input),
    onSuccess: (result, input) => onSuccess?.(result, input),
    onError: actionError => {
      if (onError) onError(actionError);
      else showToast({ message: SAVE_FAILED_MESSAGE });
    },
    onSettled: () => {
      isRunningRef.current = false;
    },
  });

  const run = useCallback(
    (input: Input) => {
      if (isExclusive && isRunningRef.current) return;
      isRunningRef.current = true;
      mutate(input);
    },
    [isExclusive, mutate],
  );

  return { run, isPending, isSuccess, error, reset };
}
