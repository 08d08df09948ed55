import { Platform } from 'react-native';
import {
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

export async function requestAccess() {
  // Android's system picker needs no permission.
  if (Platform.OS === 'android') {
    return true;
  }
  const status = await request(PERMISSIONS.IOS.PHOTO_LIBRARY);
  return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
}

export const openAccessSettings = () => openSettings('application');
