import type Share from 'react-native-share';
import type { ShareSheet } from '../ShareSheet';
import type { PhoneFileStore } from './fileStore';

/** Also escapes ! ' * and ~, because Android finds no MIME type for a URL that contains them. */
function encodePathSegment(segment: string): string {
  return encodeURIComponent(segment).replace(
    /[!'*~]/g,
    character => `%${character.charCodeAt(0).toString(16)}`,
  );
}

export function createPhoneShareSheet(
  share: Pick<typeof Share, 'open'>,
  cacheFiles: Pick<PhoneFileStore, 'getAbsolutePath'>,
): ShareSheet {
  function getFileUrl(path: string): string {
    const segments = cacheFiles.getAbsolutePath(path).split('/');
    return `file://${segments.map(encodePathSegment).join('/')}`;
  }

  return {
    async shareFiles(paths) {
      const urls = paths.map(getFileUrl);
      // On Android, urls sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
      const content = urls.length === 1 ? { url: urls[0] } : { urls };
      await share.open({ ...content, failOnCancel: false });
    },
  };
}
