import { AndroidConfig, XML } from 'expo/config-plugins';

import colors from '../../src/ui/colors.json';
import { listMergedPermissions } from './androidPermissions';
import { listLibraryFiles } from './nativeLibraries';
import { NativeProject } from './nativeProject';

const MAIN_MANIFEST = 'app/src/main/AndroidManifest.xml';
const DEBUG_MANIFEST = 'app/src/debug/AndroidManifest.xml';
const RELEASE_MANIFEST = 'app/src/release/AndroidManifest.xml';
const EXTRACTION_RULES = 'app/src/main/res/xml/data_extraction_rules.xml';

let generatedProject: NativeProject;

beforeAll(() => {
  generatedProject = new NativeProject('android');
});
afterAll(() => generatedProject.remove());

describe('the generated Android project', () => {
  let libraryManifestPaths: string[];

  beforeAll(() => {
    libraryManifestPaths = listLibraryFiles('android', /AndroidManifest\w*\.xml$/);
  });

  function listVariantPermissions(variantManifest: string) {
    return listMergedPermissions([
      ...libraryManifestPaths,
      generatedProject.resolvePath(MAIN_MANIFEST),
      generatedProject.resolvePath(variantManifest),
    ]);
  }

  async function readApplicationAttributes() {
    const manifestPath = generatedProject.resolvePath(MAIN_MANIFEST);
    const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
    return AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$;
  }

  async function readColors(resourceDirectory: string) {
    const resources = await AndroidConfig.Resources.readResourcesXMLAsync({
      path: generatedProject.resolvePath(`app/src/main/res/${resourceDirectory}/colors.xml`),
    });
    return AndroidConfig.Colors.getColorsAsObject(resources);
  }

  it('is checked against library manifests that do request permissions', async () => {
    expect(await listMergedPermissions(libraryManifestPaths)).toContain(
      'android.permission.VIBRATE',
    );
  });

  it('requests no permission in a release build, including those of libraries', async () => {
    expect(await listVariantPermissions(RELEASE_MANIFEST)).toEqual([]);
  });

  it('keeps INTERNET in a debug build', async () => {
    expect(await listVariantPermissions(DEBUG_MANIFEST)).toContain('android.permission.INTERNET');
  });

  it('disables backup', async () => {
    expect(await readApplicationAttributes()).toHaveProperty('android:allowBackup', 'false');
  });

  it('references the data extraction rules', async () => {
    expect(await readApplicationAttributes()).toHaveProperty(
      'android:dataExtractionRules',
      '@xml/data_extraction_rules',
    );
  });

  it.each(['cloud-backup', 'device-transfer'])(
    'excludes every storage domain from %s',
    async (section) => {
      const expectedDomains = [
        ...['root', 'file', 'database', 'sharedpref', 'external'],
        ...['device_root', 'device_file', 'device_database', 'device_sharedpref'],
      ];

      const rules = await XML.parseXMLAsync(generatedProject.readFile(EXTRACTION_RULES));

      expect(rules).toHaveProperty(
        ['data-extraction-rules', section],
        [{ exclude: expectedDomains.map((domain) => ({ $: { domain, path: '.' } })) }],
      );
    },
  );

  it('opts out of predictive back, so that Back reaches BackHandler', async () => {
    expect(await readApplicationAttributes()).toHaveProperty(
      'android:enableOnBackInvokedCallback',
      'false',
    );
  });

  it.each([
    ['light', ['values']],
    ['dark', ['values', 'values-night']],
  ])('launches on the Dark background in the %s system appearance', async (_, directories) => {
    const resolvedColors = Object.assign({}, ...(await Promise.all(directories.map(readColors))));

    expect(resolvedColors).toMatchObject({
      splashscreen_background: colors.Dark.background,
      activityBackground: colors.Dark.background,
    });
  });

  it("draws the adaptive icon on the mark's background color", async () => {
    expect(await readColors('values')).toHaveProperty('iconBackground', colors.Dark.markBackground);
  });
});

describe('a repeated Android prebuild', () => {
  let project: NativeProject;

  beforeEach(() => {
    project = new NativeProject('android', generatedProject);
  });
  afterEach(() => project.remove());

  it('leaves the manifests and the rules unchanged', () => {
    const readFiles = () =>
      [MAIN_MANIFEST, RELEASE_MANIFEST, EXTRACTION_RULES].map((file) => project.readFile(file));
    const expectedContents = readFiles();

    project.runPrebuild();

    expect(readFiles()).toEqual(expectedContents);
  });

  it('fails if a different release manifest exists', () => {
    project.replaceInFile(RELEASE_MANIFEST, 'INTERNET', 'CAMERA');

    expect(() => project.runPrebuild()).toThrow(
      'release/AndroidManifest.xml already exists with different contents',
    );
  });

  it('fails if the manifest references other data extraction rules', () => {
    project.replaceInFile(MAIN_MANIFEST, '@xml/data_extraction_rules', '@xml/other_rules');

    expect(() => project.runPrebuild()).toThrow(
      'android:dataExtractionRules is already "@xml/other_rules"',
    );
  });
});
