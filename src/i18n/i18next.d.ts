import 'i18next';

import type { Translation } from './translations';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Translation };
  }
}
