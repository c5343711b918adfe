import { Router } from 'express';
import {
  buildManifest,
  getDetailModelPath,
  MANIFEST_FILE_NAME,
} from './manifest';

/** Serves the models in `modelDirectory` as the static host does, with Range support. */
export function createModelHostRouter(modelDirectory: string): Router {
  return Router().get('/:fileName', ({ params }, response, next) =>
    buildManifest(modelDirectory).then(manifest => {
      const entry = manifest.find(({ url }) => url === params.fileName);
      if (entry !== undefined) {
        response.sendFile(getDetailModelPath(modelDirectory, entry.targets[0]));
      } else if (params.fileName === MANIFEST_FILE_NAME) {
        response.json(manifest);
      } else {
        response.sendStatus(404);
      }
    }, next),
  );
}
