import type { DeviceServices } from '../deviceServices';
import { expoBrowser } from './expoBrowser';
import { createExpoConnectivity } from './expoConnectivity';
import { ExpoDateTimePicker } from './ExpoDateTimePicker';
import { expoFilePicker } from './expoFilePicker';
import { expoFileStore } from './expoFileStore';
import { ExpoHtmlView } from './ExpoHtmlView';
import { expoLinks } from './expoLinks';
import { createExpoNotificationCenter } from './expoNotificationCenter';
import { expoPushGateway } from './expoPushGateway';
import { expoSecureStorage } from './expoSecureStorage';
import { expoShareIntake } from './expoShareIntake';

/** Builds the phone's capabilities. */
export function createExpoDeviceServices(): DeviceServices {
  return {
    secureStorage: expoSecureStorage,
    connectivity: createExpoConnectivity(),
    fileStore: expoFileStore,
    filePicker: expoFilePicker,
    browser: expoBrowser,
    links: expoLinks,
    shareIntake: expoShareIntake,
    pushGateway: expoPushGateway,
    notificationCenter: createExpoNotificationCenter(),
    HtmlView: ExpoHtmlView,
    DateTimePicker: ExpoDateTimePicker,
  };
}
