// The entry point of the browser preview. Each tab is one device, with its own storage.
import { createRoot } from 'react-dom/client';
import { App } from '../src/App';
import { createRuntime } from '../src/state/createRuntime';
import { createBrowserServices } from './browser/createBrowserServices';
import { DevMenu } from './browser/DevMenu';
import { DEFAULT_CLOUD_NAME } from './cloud/httpTransport';
import { createNetworkFakes, DEFAULT_DEV_SETTINGS } from './devSettings';

// The settings live in the address, so that a reload keeps them.
const parameters = Object.fromEntries(new URLSearchParams(location.search));
const { services: browserServices, lastSharedText } = createBrowserServices(
  parameters.notifications !== 'denied',
);
const { settings, services: networkFakes } = createNetworkFakes(
  location.origin,
  parameters.cloud ?? DEFAULT_CLOUD_NAME,
  { ...DEFAULT_DEV_SETTINGS, ...parameters },
  browserServices.shareSheet,
);
networkFakes.cloudSync.requiresInviteeEmail = parameters.invitation === 'email';
settings.subscribe((state) => history.replaceState(null, '', `?${new URLSearchParams(state)}`));

const runtime = createRuntime({
  ...browserServices,
  ...networkFakes,
  ...(parameters.catalog === 'none' && { bookLookup: null }),
});
void runtime.start();

createRoot(document.getElementById('app')!).render(<App runtime={runtime} />);
createRoot(document.getElementById('dev-menu')!).render(
  <DevMenu settings={settings} lastSharedText={lastSharedText} />,
);
