import type * as DocumentPicker from '@react-native-documents/picker';
import { delay } from 'es-toolkit';
import { Platform } from 'react-native';
import type * as ImagePicker from 'react-native-image-picker';
import { createId } from '../domain/id';
import type { FileSystem } from '../services/fileSystem';
import {
  getPickedFileDirectory,
  type MediaPicker,
} from '../services/mediaPicker';
import { convertUrlToPath } from './fileUrl';

interface Dependencies {
  documentPicker: typeof DocumentPicker;
  imagePicker: typeof ImagePicker;
  fileSystem: FileSystem;
}

const DEFAULT_NAME = 'Untitled';
const IMAGE_PICKER_COPY_PREFIX = 'rn_image_picker_lib_temp_';

/** Some Android document providers do not report Ogg files as audio. */
const EXTRA_DOCUMENT_TYPES =
  Platform.OS === 'android' ? ['application/ogg'] : [];

/**
 * On iOS `launchImageLibrary` resolves while the picker is still being dismissed. UIKit
 * can drop the dismissal of the sheet beneath if a short import finishes in that time.
 */
const IMAGE_PICKER_DISMISSAL_MS = 500;

export function createMediaPicker({
  documentPicker,
  imagePicker,
  fileSystem,
}: Dependencies): MediaPicker {
  async function pickDocument() {
    const { errorCodes, isErrorWithCode, pick, types } = documentPicker;
    try {
      // On iOS `keepLocalCopy` moves its source, which only the import mode makes a copy.
      const [document] = await pick({
        mode: 'import',
        type: [types.audio, types.video, ...EXTRA_DOCUMENT_TYPES],
      });
      return document;
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  }

  async function moveToCache(sourcePath: string): Promise<string> {
    const directory = getPickedFileDirectory(fileSystem);
    const path = `${directory}/${createId()}`;
    await fileSystem.makeDirectory(directory);
    await fileSystem.movePath(sourcePath, path);
    return path;
  }

  /** On Android the library copies a video three times and reports only one copy. */
  async function removeImagePickerCopies(): Promise<void> {
    const entries = await fileSystem.listDirectory(fileSystem.cacheDirectory);
    await Promise.all(
      entries
        .filter(entry => entry.name.startsWith(IMAGE_PICKER_COPY_PREFIX))
        .map(entry => fileSystem.removePath(entry.path)),
    );
  }

  return {
    async pickFile() {
      const document = await pickDocument();
      if (!document) {
        return null;
      }
      const [copy] = await documentPicker.keepLocalCopy({
        files: [{ uri: document.uri, fileName: 'document' }],
        destination: 'cachesDirectory',
      });
      if (copy.status === 'error') {
        throw new Error(`keepLocalCopy failed: ${copy.copyError}`);
      }
      // The library creates a directory for each copy.
      const copyPath = convertUrlToPath(copy.localUri);
      const path = await moveToCache(copyPath);
      await fileSystem.removePath(copyPath.slice(0, copyPath.lastIndexOf('/')));
      return { path, name: document.name ?? DEFAULT_NAME };
    },

    async pickLibraryVideo() {
      const { didCancel, assets, errorCode, errorMessage } =
        await imagePicker.launchImageLibrary({
          mediaType: 'video',
          // Prevents iOS from transcoding the video.
          assetRepresentationMode: 'current',
        });
      if (didCancel) {
        return null;
      }
      try {
        const video = assets?.[0];
        if (!video?.uri) {
          throw new Error(
            `launchImageLibrary failed: ${errorMessage ?? errorCode}`,
          );
        }
        if (Platform.OS === 'ios') {
          await delay(IMAGE_PICKER_DISMISSAL_MS);
        }
        return {
          path: await moveToCache(convertUrlToPath(video.uri)),
          name: video.fileName ?? DEFAULT_NAME,
        };
      } finally {
        await removeImagePickerCopies();
      }
    },
  };
}
