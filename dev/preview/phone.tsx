import { createRoot } from 'react-dom/client';
import App from '../../App';
import { type LibrarySeed, seedLibrary } from '../../test/fakes/seedLibrary';
import { createPreviewServices } from '../services/createPreviewServices';
import { createSimulation } from './simulation';
import './phone.css';

const simulation = createSimulation();
const services = createPreviewServices(simulation);
const root = createRoot(document.getElementById('root')!);

/** What the panel and the browser tests control in the phone's page. */
const preview = {
  simulation,
  services,
  seedLibrary: (seed: LibrarySeed): Promise<void> =>
    seedLibrary(services, seed),
  startApp: (): void => root.render(<App services={services} />),
};

declare global {
  interface Window {
    preview: typeof preview;
  }
}

window.preview = preview;

// With ?deferred, the caller seeds the library before it starts the app.
if (!new URLSearchParams(window.location.search).has('deferred')) {
  preview.startApp();
}
