import type { DeviceServices } from '@/services/device';

import { setFontScale } from '../preview/textScale';
import { browserConnectivity } from './browserConnectivity';
import { browserFilePicker } from './browserFilePicker';
import { browserFileStore } from './browserFileStore';
import { createBrowserLinks } from './browserLinks';
import { browserSecureStorage } from './browserSecureStorage';
import { createBrowserShareIntake } from './browserShareIntake';
import { createFakePush } from './fakePush';
import { IframeHtmlView } from './IframeHtmlView';
import { InputDateTimePicker } from './InputDateTimePicker';
import { popupBrowser } from './popupBrowser';
import type { PreviewControls } from './previewControls';
import { setPreviewPermission } from './previewPermissions';

/** Builds the browser preview's capabilities, and exposes their controls as `dunlinPreview`. */
export function createBrowserDeviceServices(): DeviceServices {
  const links = createBrowserLinks();
  const shareIntake = createBrowserShareIntake();
  const { pushGateway, notificationCenter, registrationLog, fireAssigned } = createFakePush();

  window.dunlinPreview = {
    shareItem: shareIntake.shareItem,
    openUrl: links.openUrl,
    fireAssigned,
    setPermission: setPreviewPermission,
    setFontScale,
    pushRegistrationLog: registrationLog,
  } satisfies PreviewControls;

  return {
    secureStorage: browserSecureStorage,
    connectivity: browserConnectivity,
    fileStore: browserFileStore,
    filePicker: browserFilePicker,
    browser: popupBrowser,
    links,
    shareIntake,
    pushGateway,
    notificationCenter,
    HtmlView: IframeHtmlView,
    DateTimePicker: InputDateTimePicker,
  };
}
