import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import BootSplash from 'react-native-bootsplash';
import { getTotalMemory } from 'react-native-device-info';
import type { Device } from '../services/device';

export const device: Device = {
  getTotalMemoryBytes: getTotalMemory,
  setKeepAwake: isEnabled =>
    isEnabled ? activateKeepAwake() : deactivateKeepAwake(),
  hideSplashScreen: () => BootSplash.hide({ fade: true }),
};
