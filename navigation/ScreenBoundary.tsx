import { Suspense, type ReactElement } from 'react';
import { LoadingState } from '../components/LoadingState';
import { Screen } from '../components/Screen';

/** A navigator's `screenLayout`: shows a spinner while its screen waits for a first read. */
export function renderScreenBoundary({ children }: { children: ReactElement }) {
  return (
    <Suspense
      fallback={
        <Screen>
          <LoadingState />
        </Screen>
      }
    >
      {children}
    </Suspense>
  );
}
