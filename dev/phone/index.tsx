import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import { name as appName } from '../../app.json';
import { createHostedCheckout } from '../../src/services/billing/hostedCheckout';
import { createPhoneDevice } from '../../src/services/device/phoneDevice';

declare const process: { env: { DEV_HOST?: string } };

const device = createPhoneDevice();
const devServerUrl = `http://${process.env.DEV_HOST ?? 'localhost'}:8787`;

const PhoneAppOnDevServer = () => (
  <SafeAreaProvider>
    <App
      device={device}
      apiUrl={devServerUrl}
      createBilling={createHostedCheckout}
    />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(appName, () => PhoneAppOnDevServer);
