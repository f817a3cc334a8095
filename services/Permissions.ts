export type PermissionName = 'camera' | 'photoLibrary' | 'tracking';

export type PermissionStatus =
  /** Not granted, and the system would still show its prompt. */
  | 'requestable'
  | 'granted'
  | 'limited'
  /** Only the system's Settings app can grant it. */
  | 'blocked'
  /** The phone has no such permission. */
  | 'unavailable';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** After a first refusal, Android resolves to `requestable`. */
  requestAccess(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
