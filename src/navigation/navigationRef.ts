import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './routes';

/** Navigates from outside a screen. It is ready only while a user is signed in. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
