import type { PropsWithChildren, ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../src/App';
import { createBrowserDevice } from './browserDevice';
import { loadFonts } from './fonts';
import { clearStoredData, loadScenario } from './scenarios/loadScenario';
import { followTextScale } from './standIns/textScale';

const parameters = new URLSearchParams(location.search);
const insets =
  parameters.get('insets') === 'phone'
    ? { top: 54, right: 0, bottom: 34, left: 0 }
    : { top: 0, right: 0, bottom: 0, left: 0 };

function PreviewSafeArea({ children }: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

async function startPreview(): Promise<void> {
  const rootElement = document.getElementById('root');
  if (!rootElement) throw new Error('app.html needs a #root element');

  const scenarioName = parameters.get('scenario');
  if (scenarioName) await clearStoredData();
  const standInStartMs = performance.now();
  const [device] = await Promise.all([createBrowserDevice(), loadFonts()]);
  performance.measure('standIns', { start: standInStartMs });
  if (scenarioName) {
    await loadScenario(scenarioName, device);
    // A scenario replaces the stored data, so a reload must not load it again.
    parameters.delete('scenario');
    history.replaceState(null, '', `?${parameters}`);
  }

  followTextScale();
  createRoot(rootElement).render(
    <PreviewSafeArea>
      <App services={device} />
    </PreviewSafeArea>,
  );
}

void startPreview();
