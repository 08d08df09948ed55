import 'react-native-get-random-values';

declare const crypto: { getRandomValues(bytes: Uint8Array): Uint8Array };

export const secureRandomBytes = (count: number) =>
  crypto.getRandomValues(new Uint8Array(count));
