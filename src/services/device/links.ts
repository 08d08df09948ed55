import { Linking } from 'react-native';
import type { Links } from './device';

export const links: Links = {
  async openInBrowser(url) {
    await Linking.openURL(url);
  },

  onAppLink(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (url.startsWith('kokomaru://')) {
        listener(url);
      }
    });
    return () => subscription.remove();
  },
};
