export type PermissionName = 'camera' | 'notifications';
export type PermissionState = 'granted' | 'undetermined' | 'denied';

const toStorageKey = (name: PermissionName) => `preview.permission.${name}`;

/** A permission is granted until `dunlinPreview.setPermission` changes it. */
export function getPreviewPermission(name: PermissionName): PermissionState {
  return (localStorage.getItem(toStorageKey(name)) ?? 'granted') as PermissionState;
}

export function setPreviewPermission(name: PermissionName, state: PermissionState): void {
  localStorage.setItem(toStorageKey(name), state);
}

/** Acts as a user who accepts the system's prompt. */
export function requestPreviewPermission(name: PermissionName): PermissionState {
  if (getPreviewPermission(name) === 'undetermined') setPreviewPermission(name, 'granted');
  return getPreviewPermission(name);
}
