import {
  getShareExtensionKey,
  parseShareIntent,
  ShareIntentModule,
  type ShareIntent,
  type ShareIntentFile,
} from 'expo-share-intent';
import { Platform } from 'react-native';

import { UNKNOWN_MIME, type ExternalFile } from '../filePicker';
import type { SharedItem, ShareIntake } from '../shareIntake';
import { expoLinks } from './expoLinks';

export const expoShareIntake: ShareIntake = {
  subscribe({ onShare, onError }) {
    const shareSubscription = ShareIntentModule?.addListener('onChange', ({ value }) => {
      // iOS keeps the item in the app group and would deliver it again after a reload.
      void ShareIntentModule?.clearShareIntent(getShareExtensionKey());
      try {
        onShare(toSharedItem(parseShareIntent(value, {})));
      } catch (cause) {
        onError(new Error('parse share intent', { cause }));
      }
    });
    const errorSubscription = ShareIntentModule?.addListener('onError', ({ value }) =>
      onError(new Error(`read share intent: ${value}`)),
    );

    // Android holds the launching intent until it is asked for, and emits later ones itself.
    if (Platform.OS === 'android') ShareIntentModule?.getShareIntent('');
    void expoLinks.getInitialUrl().then(readExtensionLink);
    const unsubscribeFromLinks = expoLinks.subscribe(readExtensionLink);

    return () => {
      shareSubscription?.remove();
      errorSubscription?.remove();
      unsubscribeFromLinks();
    };
  },
};

/** The iOS share extension opens the app with a `dataUrl=` link that names the stored item. */
function readExtensionLink(url: string | null) {
  if (url?.includes('://dataUrl=')) ShareIntentModule?.getShareIntent(url);
}

function toSharedItem({ files, text, meta }: ShareIntent): SharedItem {
  if (!text && !files?.length) throw new Error('share intent has neither text nor files');
  return { files: files?.map(toExternalFile) ?? [], text: text ?? undefined, title: meta?.title };
}

// The library's types omit that fileName and mimeType can be null.
function toExternalFile({ path, fileName, mimeType, size }: ShareIntentFile): ExternalFile {
  return {
    uri: Platform.OS === 'android' ? encodeFilePath(path) : path,
    name: fileName || path.slice(path.lastIndexOf('/') + 1),
    mime: mimeType || UNKNOWN_MIME,
    size: size ?? undefined,
  };
}

/** On Android the library puts "file://" before a raw path, in which "#" and "%" are literal. */
function encodeFilePath(uri: string): string {
  const prefix = 'file://';
  if (!uri.startsWith(prefix)) return uri;
  return prefix + uri.slice(prefix.length).split('/').map(encodeURIComponent).join('/');
}
