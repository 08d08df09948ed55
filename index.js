import { AppRegistry } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from './App';
import { name as appName } from './app.json';
import { createHostedCheckout } from './src/services/billing/hostedCheckout';
import { createPhoneDevice } from './src/services/device/phoneDevice';

const device = createPhoneDevice();
const apiUrl = process.env.KOKOMARU_API_URL;

const PhoneApp = () => (
  <SafeAreaProvider>
    <App device={device} apiUrl={apiUrl} createBilling={createHostedCheckout} />
  </SafeAreaProvider>
);

AppRegistry.registerComponent(appName, () => PhoneApp);
