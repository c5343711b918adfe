import type { FileSystem } from '../../src/services/fileSystem';
import type { MediaPicker } from '../../src/services/mediaPicker';
import { writePickedFile } from '../common/pickedFile';
import type { renderDemoSong } from '../demoSong/renderDemoSong';
import { DEMO_SONG_TITLE } from '../demoSong/score';
import { getSystemDialog, showSystemDialog } from './systemDialog';
import { getTranscoder } from './transcoder';
import { startWorker } from './workers';

interface PickerOptions {
  acceptedTypes: string;
  demoLabel: string;
  demoFileName: string;
  renderDemo(): Promise<Uint8Array>;
}

/** Offers a generated demo file beside the user's own files. */
export function createBrowserMediaPicker(fileSystem: FileSystem): MediaPicker {
  async function showPicker(options: PickerOptions) {
    const dialog = getSystemDialog('media-picker');
    const input = dialog.querySelector('input')!;
    dialog.querySelector('[name=demo]')!.textContent = options.demoLabel;
    input.value = '';
    input.accept = options.acceptedTypes;
    input.onchange = () => dialog.close('file');

    switch (await showSystemDialog(dialog)) {
      case 'demo':
        return writePickedFile(
          fileSystem,
          options.demoFileName,
          await options.renderDemo(),
        );
      case 'file': {
        const [file] = input.files!;
        return writePickedFile(fileSystem, file.name, await file.bytes());
      }
      default:
        return null;
    }
  }

  return {
    pickFile: () =>
      showPicker({
        acceptedTypes: 'audio/*,video/*',
        demoLabel: 'Demo song',
        demoFileName: `${DEMO_SONG_TITLE}.wav`,
        renderDemo: renderSongInWorker,
      }),
    pickLibraryVideo: () =>
      showPicker({
        acceptedTypes: 'video/*',
        demoLabel: 'Demo video',
        demoFileName: `${DEMO_SONG_TITLE} (video).mp4`,
        renderDemo: async () =>
          getTranscoder().renderWaveformVideo(await renderSongInWorker()),
      }),
  };
}

function renderSongInWorker(): Promise<Uint8Array> {
  const { api: renderSong, terminate } =
    startWorker<typeof renderDemoSong>('demoSong');
  return renderSong().finally(terminate);
}
