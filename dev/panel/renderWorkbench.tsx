import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useRef } from 'react';
import { createRoot } from 'react-dom/client';
import { useColorScheme } from 'react-native';
import { ThemeScope } from '../../theme/ThemeScope';
import { theming } from '../browser/theming';
import { DeviceSection } from './DeviceSection';
import { SampleDataSection } from './SampleDataSection';
import { SignInCodeSection } from './SignInCodeSection';

/** The app in a phone-sized iframe, beside the panel that controls the simulated device. */
function Workbench() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const frameRef = useRef<HTMLIFrameElement>(null);
  const restartApp = () => frameRef.current?.contentWindow?.location.reload();

  return (
    <ThemeScope scheme={scheme}>
      <main className="flex h-full items-center justify-center gap-12 bg-border p-4 font-body text-[14px] text-text">
        <div className="relative box-content h-[844px] max-h-[calc(100%-20px)] w-[390px] shrink-0 overflow-hidden rounded-[54px] border-[10px] border-black bg-background shadow-2xl">
          <iframe ref={frameRef} src="/" title="Stillgood app" className="size-full" />
          <div className="pointer-events-none absolute inset-x-0 top-2.5 mx-auto h-7 w-28 rounded-full bg-black" />
          <div className="pointer-events-none absolute inset-x-0 bottom-2 mx-auto h-[5px] w-32 rounded-full bg-neutral-500" />
        </div>
        <aside className="flex max-h-full w-80 flex-col gap-3 overflow-y-auto">
          <header className="px-1">
            <h1 className="font-display text-[28px]">Stillgood preview</h1>
            <p>The phone app, running in your browser.</p>
          </header>
          <SignInCodeSection />
          <SampleDataSection onPantryLoaded={restartApp} />
          <DeviceSection />
        </aside>
      </main>
    </ThemeScope>
  );
}

export function renderWorkbench(container: HTMLElement): void {
  theming.setPreference('system');
  const queryClient = new QueryClient({
    defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
  });
  createRoot(container).render(
    <QueryClientProvider client={queryClient}>
      <Workbench />
    </QueryClientProvider>,
  );
}
