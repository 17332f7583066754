import type { SharedItem } from '@/services/device/shareIntake';

import type { PermissionName, PermissionState } from './previewPermissions';

/** Plays the phone's part from the browser console or a Playwright test. */
export interface PreviewControls {
  /** Shares text or files into the app. A file's `uri` may be a data URI. */
  shareItem: (item: Partial<SharedItem>) => void;
  /** Opens a `mailto:` or `dunlin://` link with the app. */
  openUrl: (url: string) => void;
  /** Delivers an "assigned" push for a thread. */
  fireAssigned: (threadId: string) => Promise<void>;
  setPermission: (name: PermissionName, state: PermissionState) => void;
  /** Reloads the app with this text size; 1 is the default. */
  setFontScale: (fontScale: number) => void;
  /** Each call of PushGateway's `register` and `unregister`, oldest first. */
  pushRegistrationLog: readonly string[];
}

declare global {
  interface Window {
    dunlinPreview: PreviewControls;
  }
}
