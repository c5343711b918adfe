import { modelHostUrl } from '../../app.json';
import { getBundledModelUri } from './bundledModels';

/** Debug builds use the Metro server, at whichever address the phone loads assets from. */
export function getModelHostUrl(): string {
  return __DEV__
    ? `${new URL(getBundledModelUri('base')).origin}/model-host`
    : modelHostUrl;
}
