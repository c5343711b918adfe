import type { ShareSheet } from '../../src/services/shareSheet';
import { getFile } from './storageHandles';

function downloadFile(file: File): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

/** Shares by downloading. */
export const browserShareSheet: ShareSheet = {
  async shareFiles(paths) {
    for (const path of paths) {
      downloadFile(await getFile(path));
    }
  },

  async shareText(title, text) {
    downloadFile(new File([text], `${title}.txt`));
  },
};
