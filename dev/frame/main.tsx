import { createRoot } from 'react-dom/client';
import { ControlPanel } from './ControlPanel';

const iframe = document.querySelector('iframe');
const panel = document.getElementById('controls');
if (!iframe || !panel) throw new Error('index.html needs an iframe and a #controls element');

function loadApp(parameters: URLSearchParams): void {
  if (matchMedia('(min-width: 721px)').matches) parameters.set('insets', 'phone');
  iframe?.setAttribute('src', `./app.html?${parameters}`);
}

loadApp(new URLSearchParams(location.search));
// A scenario replaces the stored data, so a reload must not load it again.
history.replaceState(null, '', location.pathname);

createRoot(panel).render(<ControlPanel onLaunch={loadApp} />);
