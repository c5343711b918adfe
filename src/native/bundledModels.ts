import { Image } from 'react-native';
import type { BundledModelName } from '../services/modelRuntime';

const MODEL_ASSETS: Record<BundledModelName, number> = {
  base: require('../../models/base.tflite'),
  harmony: require('../../models/harmony.tflite'),
};

/**
 * Returns a Metro URL in debug builds, a file URL in iOS release builds, and the name
 * of a raw resource in Android release builds.
 */
export function getBundledModelUri(name: BundledModelName): string {
  return Image.resolveAssetSource(MODEL_ASSETS[name]).uri;
}
