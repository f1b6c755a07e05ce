import {clearSharedPayloads, getSharedPayloads} from 'expo-sharing';
import {isFileLink} from '../domain/links';
import type {Delivery, Inbox} from '../services/tickets';
import {copyToCache} from './filePicker';

/** Android lends a content address and iOS leaves a copy in the inbox. Any other path could be one of the app's own files. */
function isHandedOver(uri: string): boolean {
  return (
    uri.startsWith('content://') ||
    /\/Documents\/Inbox\/[^/]+$/.test(decodeURIComponent(uri))
  );
}

async function collectFile(uri: string): Promise<Delivery | null> {
  if (!isHandedOver(uri)) {
    return null;
  }
  const name = decodeURIComponent(uri).split('/').at(-1) ?? '';
  return {
    kind: 'file',
    file: await copyToCache(uri, name.includes('.') ? name : 'Shared file'),
  };
}

export const inbox: Inbox = {
  async collect(url) {
    if (isFileLink(url)) {
      return collectFile(url);
    }
    const [shared] = getSharedPayloads();
    clearSharedPayloads();
    if (!shared) {
      return null;
    }
    return isFileLink(shared.value)
      ? collectFile(shared.value)
      : {kind: 'text', text: shared.value};
  },
};
