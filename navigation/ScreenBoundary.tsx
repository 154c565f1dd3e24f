import { Suspense, type ReactElement } from 'react';
import { Deferred } from '../components/Deferred';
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

/** The `layout` of a tab that mounts on its first tap: the tab bar answers before the screen is built. */
export function renderDeferredBoundary({ children }: { children: ReactElement }) {
  return <Deferred>{renderScreenBoundary({ children })}</Deferred>;
}
