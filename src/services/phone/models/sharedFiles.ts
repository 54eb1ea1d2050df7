import { Linking } from 'react-native';
import { isFileUrl, parseFileUrl } from '@/domain/slicer/fileUrl';
import type { IncomingFiles } from '../../models';
import { openCopy } from '../files';

/** Android intents and iOS document types both deliver a shared file as a URL. */
export const sharedFiles: IncomingFiles = {
  subscribe(listener) {
    let isSubscribed = true;
    function handleUrl(url: string | null | undefined): void {
      if (isSubscribed && url && isFileUrl(url)) {
        const { uri, name } = parseFileUrl(url);
        listener(() => openCopy(uri, name));
      }
    }
    Linking.getInitialURL().then(handleUrl);
    const subscription = Linking.addEventListener('url', event => handleUrl(event.url));
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
};
