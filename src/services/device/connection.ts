import NetInfo from '@react-native-community/netinfo';
import type { Device } from './device';

// By default NetInfo polls a Google address to test the connection.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** An unknown state counts as online, so that it never blocks a question. */
export const onConnectionChange: Device['onConnectionChange'] = listener =>
  NetInfo.addEventListener(state => listener(state.isConnected !== false));
