const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

// Android backs up only the included domains. AsyncStorage is in "database". The auth token is in "sharedpref", which
// is deliberately not included.
const DATABASE_RULE = '<include domain="database" path="."/>';

// Photos would exceed the 25 MB limit of a cloud backup, so "file" is included only in a device-to-device transfer.
const FILE_RULE = '<include domain="file" path="."/>';

const RULE_FILES = {
  backup_rules: `<full-backup-content>${DATABASE_RULE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${DATABASE_RULE}</cloud-backup>
  <device-transfer>${DATABASE_RULE}${FILE_RULE}</device-transfer>
</data-extraction-rules>`,
};

function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(outputDirectory, { recursive: true });
  for (const [name, xml] of Object.entries(RULE_FILES))
    writeFileSync(path.join(outputDirectory, `${name}.xml`), xml);
  return config;
}

function referenceRuleFiles(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return config;
}

/** Replaces the Android backup rules of expo-secure-store, which include no database. */
module.exports = function withBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, referenceRuleFiles), ['android', writeRuleFiles]);
};
