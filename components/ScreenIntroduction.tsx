import type { ReactNode } from 'react';
import { ScreenTitle } from './ScreenTitle';
import { Text } from './Text';

/** A screen's title, with a paragraph that says what the screen is for. */
export function ScreenIntroduction({ title, children }: { title: string; children: ReactNode }) {
  return (
    <>
      <ScreenTitle title={title} />
      <Text color="textMuted" className="-mt-1.5 mb-4">
        {children}
      </Text>
    </>
  );
}
