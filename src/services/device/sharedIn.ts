import { Linking } from 'react-native';
import type { PhotoPick, Photos } from './device';
import { copyToTemporary } from './temporaryFiles';

/** MainActivity.kt turns each share into `shared-image:<new id>/<encoded URI>`. */
const SHARE_LINK = /^shared-image:[^/]+\//;

/** The launching link is reported again to each subscriber, also after its event. */
const handledLinks = new Set<string>();

async function copySharedPicture(link: string): Promise<PhotoPick> {
  try {
    const uri = decodeURIComponent(link.replace(SHARE_LINK, ''));
    // A file:// URI from another app could name one of our private files.
    return uri.startsWith('content://')
      ? { kind: 'picked', temporaryUri: await copyToTemporary(uri) }
      : { kind: 'failed' };
  } catch {
    return { kind: 'failed' };
  }
}

export const onSharedIn: Photos['onSharedIn'] = listener => {
  let subscribed = true;

  async function receive(link: string | null) {
    if (
      !subscribed ||
      !link ||
      !SHARE_LINK.test(link) ||
      handledLinks.has(link)
    ) {
      return;
    }
    handledLinks.add(link);
    const pick = await copySharedPicture(link);
    if (subscribed) {
      listener(pick);
    }
  }

  const subscription = Linking.addEventListener('url', ({ url }) =>
    receive(url),
  );
  Linking.getInitialURL().then(receive);
  return () => {
    subscribed = false;
    subscription.remove();
  };
};
