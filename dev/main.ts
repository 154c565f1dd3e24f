import '../global.css';
import './preview.css';
import { automation } from './automation';
import { SETUP_PATH } from './paths.mts';

const MIN_PANEL_WINDOW_WIDTH = 820;

async function startPreview(): Promise<void> {
  window.automation = automation;
  if (location.pathname === SETUP_PATH) return;

  const container = document.getElementById('root');
  if (!container) throw new Error('index.html has no #root element');

  // The workbench loads this page again in a phone-sized iframe.
  if (window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
    const { renderWorkbench } = await import('./panel/renderWorkbench');
    renderWorkbench(container);
  } else {
    const { renderApp } = await import('./renderApp');
    renderApp(container);
  }
}

void startPreview();
