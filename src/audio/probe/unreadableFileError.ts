import { UserError } from '../../domain/errors';

const CAUSE_DETAILS = {
  noAudio: 'It has no audio track.',
  protected:
    'It is protected against copying. Use a DRM-free copy of the song.',
  unsupported:
    'It is in an unsupported format. Use MP3, M4A, WAV, AIFF, FLAC, Ogg, MP4 or MOV.',
  unsupportedCodec:
    'Its audio is in an unsupported format. Convert it to MP3 or AAC.',
  damaged: 'It is damaged or incomplete.',
};

export type UnreadableCause = keyof typeof CAUSE_DETAILS;

export class UnreadableFileError extends UserError {
  name = 'UnreadableFileError';

  constructor(cause: UnreadableCause) {
    super("This file can't be read", CAUSE_DETAILS[cause]);
  }
}
