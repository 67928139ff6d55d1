import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      encoding: 'utf8',
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ),
);
const { ios, android } = config._internal.modResults;

test('iOS asks only for the camera and the photo library', () => {
  const actual = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(actual.sort()).toEqual(['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription']);
});

test('the Android manifest keeps only the permissions in use', () => {
  const actual = android.manifest.manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''));

  expect(actual.sort()).toEqual(['INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

test('iOS backs up the journal', () => {
  expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
});

test('Android uses the app’s own backup rules', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('Android has 200 MB for the journal', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '200',
  });
});

test.each([
  config.icon,
  config.android.adaptiveIcon.foregroundImage,
  config.android.adaptiveIcon.monochromeImage,
])('the icon %s exists', (iconPath) => {
  expect(existsSync(iconPath)).toBe(true);
});
