import type { ReactNode } from 'react';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { Text } from '../../components/Text';
import { TopBar } from '../../components/TopBar';

interface SettingsPageProps {
  title: string;
  introduction: string;
  footer?: ReactNode;
  children: ReactNode;
}

export function SettingsPage({ title, introduction, footer, children }: SettingsPageProps) {
  return (
    <Screen footer={footer}>
      <TopBar />
      <ScreenScrollView>
        <ScreenTitle title={title} />
        <Text color="textMuted" className="-mt-1.5 mb-4">
          {introduction}
        </Text>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
