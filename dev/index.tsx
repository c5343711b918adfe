import './browser/setUpRenderer';
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createBrowserServices } from './browser/services';

// Two tabs would overwrite each other's database, so the newest tab takes over.
navigator.locks
  .request('preview', { steal: true }, () => new Promise(() => {}))
  .catch(() => location.replace('/preview/replaced'));

createBrowserServices().then(services => {
  // Lets a Playwright script replace a service, to show a failure state.
  dispatchEvent(new CustomEvent('servicescreated', { detail: services }));
  createRoot(document.getElementById('root')!).render(
    <App services={services} />,
  );
});
