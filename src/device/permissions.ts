export type PermissionName = 'camera' | 'photos';

/** `askable` means that the system may still show its question. */
export type PermissionStatus = 'granted' | 'askable' | 'denied';

export interface Permissions {
  check(name: PermissionName): Promise<PermissionStatus>;
  request(name: PermissionName): Promise<Exclude<PermissionStatus, 'askable'>>;
  openSettings(): Promise<void>;
}
