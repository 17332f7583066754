import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { requireHttpsApiUrl } from '@/services/api/core/apiUrl';
import { createExpoDeviceServices } from '@/services/device/expo';

import { App } from './App';

const apiUrl = requireHttpsApiUrl(process.env.EXPO_PUBLIC_API_URL);
const device = createExpoDeviceServices();

registerRootComponent(() => createElement(App, { apiUrl, device }));
