import { AndroidConfig } from 'expo/config-plugins';

/**
 * Lists the permissions that the manifests request once merged, given in ascending priority. Models
 * the one rule of Gradle's manifest merger that the app relies on: tools:node="remove" drops the
 * same element from every manifest of lower priority.
 */
export async function listMergedPermissions(manifestPaths: string[]): Promise<string[]> {
  const permissionsByKey = new Map<string, string>();
  for (const manifestPath of manifestPaths) {
    const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    for (const tagName of ['uses-permission', 'uses-permission-sdk-23'] as const) {
      for (const { $: attributes } of manifest[tagName] ?? []) {
        const key = `${tagName} ${attributes['android:name']}`;
        if (attributes['tools:node'] === 'remove') permissionsByKey.delete(key);
        else permissionsByKey.set(key, attributes['android:name']);
      }
    }
  }
  return [...permissionsByKey.values()];
}
