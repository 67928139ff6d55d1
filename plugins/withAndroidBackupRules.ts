import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

// Only the journal's database is backed up. The session token must not leave the device, and
// photos would exceed the 25 MB quota, above which Android skips the whole cloud backup.
const INCLUDE_DATABASE = '<include domain="database" path="." />';

const RULES_BEFORE_ANDROID_12 = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  ${INCLUDE_DATABASE}
</full-backup-content>
`;

const RULES_FROM_ANDROID_12 = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${INCLUDE_DATABASE}
  </cloud-backup>
  <device-transfer>
    ${INCLUDE_DATABASE}
    <include domain="file" path="photos" />
  </device-transfer>
</data-extraction-rules>
`;

function withRuleFiles(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, 'backup_rules.xml'), RULES_BEFORE_ANDROID_12);
      await writeFile(path.join(directory, 'data_extraction_rules.xml'), RULES_FROM_ANDROID_12);
      return modConfig;
    },
  ]);
}

export function withAndroidBackupRules(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(withRuleFiles(config), (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:fullBackupContent'] = '@xml/backup_rules';
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    return manifestConfig;
  });
}
