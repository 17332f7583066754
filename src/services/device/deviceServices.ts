import type { ComponentType } from 'react';

import type { Browser } from './browser';
import type { Connectivity } from './connectivity';
import type { DateTimePickerProps } from './dateTimePicker';
import type { FilePicker } from './filePicker';
import type { FileStore } from './fileStore';
import type { HtmlViewProps } from './htmlView';
import type { Links } from './links';
import type { NotificationCenter } from './notificationCenter';
import type { PushGateway } from './pushGateway';
import type { SecureStorage } from './secureStorage';
import type { ShareIntake } from './shareIntake';

/** Every capability that needs native code. The entry point chooses the implementations. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  connectivity: Connectivity;
  fileStore: FileStore;
  filePicker: FilePicker;
  browser: Browser;
  links: Links;
  shareIntake: ShareIntake;
  pushGateway: PushGateway;
  notificationCenter: NotificationCenter;
  HtmlView: ComponentType<HtmlViewProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
