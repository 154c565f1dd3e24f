import type { ReactNode } from 'react';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { ScreenIntroduction } from '../../components/ScreenIntroduction';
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
        <ScreenIntroduction title={title}>{introduction}</ScreenIntroduction>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
