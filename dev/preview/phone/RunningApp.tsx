import { useState } from 'react';
import App from '../../../App';
import { createHostedCheckout } from '../../../src/services/billing/hostedCheckout';
import { createBrowserDevice } from '../device/browserDevice';
import { useControls } from '../state/controls';

/** The preview's counterpart of index.js. */
export function RunningApp() {
  const [device] = useState(() => createBrowserDevice(useControls.getState()));
  return (
    <App
      device={device}
      apiUrl={location.origin}
      createBilling={createHostedCheckout}
    />
  );
}
