import { execFileSync } from 'node:child_process';

import createConfig from '../app.config';

describe('the generated native configuration', () => {
  const { android, ios } = JSON.parse(
    execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1' },
    }),
  )._internal.modResults;
  const { manifest } = android.manifest;

  test('turns off the Android cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('keeps only the network and vibration permissions of the Android template', () => {
    const permissions = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(permissions).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
  });

  test('has no iOS entitlement, so none for remote notifications', () => {
    expect(ios.entitlements).toEqual({});
  });

  test('asks for no iOS privacy permission', () => {
    expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual(
      [],
    );
  });
});

describe('a release build', () => {
  const setLibraryUrl = (libraryUrl) =>
    Object.assign(process.env, { NODE_ENV: 'production', EXPO_PUBLIC_LIBRARY_URL: libraryUrl });
  afterEach(() => Object.assign(process.env, { NODE_ENV: 'test', EXPO_PUBLIC_LIBRARY_URL: '' }));

  test.each(['http://library.test', ''])('refuses the library address "%s"', (libraryUrl) => {
    setLibraryUrl(libraryUrl);

    expect(createConfig).toThrow('EXPO_PUBLIC_LIBRARY_URL must start with https://');
  });

  test('accepts an HTTPS library address', () => {
    setLibraryUrl('https://library.test');

    expect(createConfig().name).toBe('Latewood');
  });
});
