export type Permission = 'camera' | 'microphone' | 'notifications';
export type PermissionStatus = 'granted' | 'denied';

export interface Permissions {
  /** Never prompts. A permission that has not been requested yet is `denied`. */
  check(permission: Permission): Promise<PermissionStatus>;
  /** Prompts if the system still allows it. */
  request(permission: Permission): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
