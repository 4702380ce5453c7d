import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';

type XmlElement = { $: Record<string, string | undefined> };

interface IntrospectedConfig {
  _internal: {
    modResults: {
      android: {
        manifest: { manifest: { 'uses-permission': XmlElement[]; application: XmlElement[] } };
      };
      ios: { infoPlist: Record<string, unknown> };
    };
  };
}

const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
  encoding: 'utf8',
});
const { android, ios } = (JSON.parse(output) as IntrospectedConfig)._internal.modResults;
const { manifest } = android.manifest;

function listPermissions({ isBlocked }: { isBlocked: boolean }): (string | undefined)[] {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name']?.replace('android.permission.', ''))
    .sort();
}

assert.deepEqual(listPermissions({ isBlocked: false }), ['HIGH_SAMPLING_RATE_SENSORS', 'VIBRATE']);

// Library manifests are merged later, so a permission must be marked for removal, not just absent.
assert.deepEqual(listPermissions({ isBlocked: true }), [
  'ACTIVITY_RECOGNITION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
]);

assert.equal(manifest.application[0]?.$['android:allowBackup'], 'true');
assert.equal(ios.infoPlist.RCTAsyncStorageExcludeFromBackup, false);

console.log('Release permissions and system backup settings are as expected');
