import Share from 'react-native-share';
import type { ShareSheet } from '../services/shareSheet';
import { convertPathToUrl } from './fileUrl';

export const shareSheet: ShareSheet = {
  async shareFiles(paths, mimeType) {
    const urls = paths.map(convertPathToUrl);
    await Share.open({
      // On Android `urls` hides the apps that accept only one file.
      ...(urls.length === 1 ? { url: urls[0] } : { urls }),
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(title, text) {
    await Share.open({
      title,
      subject: title,
      message: text,
      failOnCancel: false,
    });
  },
};
