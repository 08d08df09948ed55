import Share from 'react-native-share';
import { copyToTemporary } from './temporaryFiles';

export async function shareImage(temporaryUri: string) {
  // The receiving app may read late, so this copy stays until `clearTemporary`.
  const url = await copyToTemporary(temporaryUri);
  // Some messaging apps drop a picture that comes with a message.
  await Share.open({ url, type: 'image/jpeg', failOnCancel: false });
}
