export interface Browser {
  /**
   * Shows a provider's consent page in a browser sheet. Resolves to the redirect URL, whose query
   * has `state` and `code` or `error`, or to undefined when the user closes the sheet.
   */
  openAuthSession(url: string): Promise<string | undefined>;
  /** Shows an http or https page outside the app's own views. */
  openLink(url: string): Promise<void>;
  /** Shows this app's page in the system settings, where permissions are changed. */
  openAppSettings(): Promise<void>;
}
