import { Router } from 'express';
import {
  buildManifest,
  getDetailModelPath,
  MANIFEST_FILE_NAME,
} from './manifest';

/** Serves the models in `modelDirectory` as the static host does, with Range support. */
export function createModelHostRouter(modelDirectory: string): Router {
  let latestManifest: ReturnType<typeof buildManifest> | undefined;

  return Router().get('/:fileName', ({ params }, response, next) => {
    // Building it hashes every model, which is too slow to repeat for each range.
    if (!latestManifest || params.fileName === MANIFEST_FILE_NAME) {
      latestManifest = buildManifest(modelDirectory);
    }
    latestManifest.then(manifest => {
      const entry = manifest.find(({ url }) => url === params.fileName);
      if (entry !== undefined) {
        response.sendFile(getDetailModelPath(modelDirectory, entry.targets[0]));
      } else if (params.fileName === MANIFEST_FILE_NAME) {
        response.json(manifest);
      } else {
        response.sendStatus(404);
      }
    }, next);
  });
}
