import type {
  PermissionName,
  Permissions,
} from '../../src/services/permissions';
import { stopStream } from './streamRecording';
import { getSystemDialog, showSystemDialog } from './systemDialog';

async function hasPermission(name: PermissionName): Promise<boolean> {
  return (await navigator.permissions.query({ name })).state === 'granted';
}

export const browserPermissions: Permissions = {
  hasPermission,

  async requestPermission(name) {
    try {
      stopStream(
        await navigator.mediaDevices.getUserMedia({
          audio: name === 'microphone',
          video: name === 'camera',
        }),
      );
      return true;
    } catch (error) {
      // A missing device is reported when it is used, as on a phone.
      return (error as DOMException).name !== 'NotAllowedError';
    }
  },

  async openSettings() {
    await showSystemDialog(getSystemDialog('permission-settings'));
    // Makes AppState report a return to the foreground, as leaving a phone's Settings does.
    document.dispatchEvent(new Event('visibilitychange'));
  },
};
