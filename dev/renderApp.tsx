import { cssInterop } from 'nativewind';
import { createRoot } from 'react-dom/client';
import Animated from 'react-native-reanimated';
import { App } from '../App';
import { createHttpParsingService } from '../services/parsing/httpParsingService';
import type { ParsingService } from '../services/parsing/parsingService';
import { browserDeviceServices } from './browser';
import { getControls } from './controls';
import { FakeParsingService } from './FakeParsingService';
import { followLargeTextControl } from './largeText';
import { API_PATH } from './paths.mts';

/** Returns a service that follows the panel's choice of parser on each call. */
function createSwitchableParsingService(apiUrl: string): ParsingService {
  const httpService = createHttpParsingService(apiUrl);
  const fakeService: ParsingService = new FakeParsingService();
  const getService = () => (getControls().usesFakeParser ? fakeService : httpService);
  return {
    parseReceipt: (...parameters) => getService().parseReceipt(...parameters),
    parseRecording: (...parameters) => getService().parseRecording(...parameters),
  };
}

export function renderApp(container: HTMLElement): void {
  // In a browser, Animated.View ignores `className` until it is registered.
  cssInterop(Animated.View, { className: 'style' });

  const { classList } = document.documentElement;
  classList.add('app');
  classList.toggle('framed', window.parent !== window);
  followLargeTextControl();

  const apiUrl = location.origin + API_PATH;
  createRoot(container).render(
    <App
      deviceServices={browserDeviceServices}
      apiUrl={apiUrl}
      parsingService={createSwitchableParsingService(apiUrl)}
    />,
  );
}
