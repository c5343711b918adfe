export type PermissionName = 'microphone' | 'camera';

export interface Permissions {
  /** Never prompts. */
  hasPermission(name: PermissionName): Promise<boolean>;
  /** Prompts if the system still allows it, and returns whether access is granted. */
  requestPermission(name: PermissionName): Promise<boolean>;
  openSettings(): Promise<void>;
}
