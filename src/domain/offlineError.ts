import { UserError } from './errors';

/** The model host could not be reached. */
export class OfflineError extends UserError {
  name = 'OfflineError';

  constructor() {
    super('Connect to download this model once; it then works offline');
  }
}
