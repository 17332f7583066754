// Expo transpiles only this file; tsx lets it import the production config.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import productionConfig from '../app.config';

// Expo resolves asset paths against this directory.
const relocatedJson = JSON.stringify(productionConfig).replaceAll('"./assets/', '"../assets/');

const config: ExpoConfig = {
  ...(JSON.parse(relocatedJson) as ExpoConfig),
  platforms: ['ios', 'android', 'web'],
  web: { output: 'single' },
};

export default config;
