/** Exports the production bundles and fails when one contains a module from dev/ or test/. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];
const NON_PRODUCTION_MODULE = /^\/?(dev|test|e2e)\/|^\/?src\/.*\.test\.|\/react-native-web\//;

function exportBundles(outputDirectory: string): void {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'npx',
    ['expo', 'export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    {
      stdio: ['ignore', 'ignore', 'inherit'],
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: 'https://dunlin.example' },
    },
  );
}

function listBundledModules(outputDirectory: string, platform: string): string[] {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap((fileName) => {
      const sourceMap = readFileSync(path.join(directory, fileName), 'utf8');
      return (JSON.parse(sourceMap) as { sources: string[] }).sources;
    });
}

function checkBundle(outputDirectory: string, platform: string): void {
  const modules = listBundledModules(outputDirectory, platform);
  // Proves that paths have the form that NON_PRODUCTION_MODULE expects.
  if (!modules.some((modulePath) => /^\/?src\//.test(modulePath))) {
    throw new Error(`The ${platform} source map lists no module under src/`);
  }
  const forbiddenModules = modules.filter((modulePath) => NON_PRODUCTION_MODULE.test(modulePath));
  if (forbiddenModules.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenModules.join(', ')}`);
  }
  console.log(`${platform}: ${modules.length} modules, none from dev/ or test/`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'dunlin-bundles-'));
try {
  exportBundles(outputDirectory);
  PLATFORMS.forEach((platform) => checkBundle(outputDirectory, platform));
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
