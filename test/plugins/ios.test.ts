import fs from 'node:fs';

import plist from '@expo/plist';

import colors from '../../src/ui/colors.json';
import { listLibraryFiles } from './nativeLibraries';
import { NativeProject } from './nativeProject';

const APP_DELEGATE = 'Talus/AppDelegate.swift';
const INFO_PLIST = 'Talus/Info.plist';
const PRIVACY_MANIFEST = 'Talus/PrivacyInfo.xcprivacy';
const SPLASH_COLOR_SET = 'Talus/Images.xcassets/SplashScreenBackground.colorset/Contents.json';

interface AccessedApi {
  NSPrivacyAccessedAPIType: string;
  NSPrivacyAccessedAPITypeReasons: string[];
}

function readPlist(filePath: string) {
  return plist.parse(fs.readFileSync(filePath, 'utf8'));
}

function listApiReasons(privacyManifestPath: string) {
  const apis: AccessedApi[] = readPlist(privacyManifestPath).NSPrivacyAccessedAPITypes ?? [];
  return apis.flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.map(
      (reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

function formatHexColor(components: Record<'red' | 'green' | 'blue', string>) {
  const hexDigits = [components.red, components.green, components.blue].map((component) =>
    Math.round(Number(component) * 255)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${hexDigits.join('').toUpperCase()}`;
}

let generatedProject: NativeProject;

beforeAll(() => {
  generatedProject = new NativeProject('ios');
});
afterAll(() => generatedProject.remove());

describe('the generated iOS project', () => {
  it('declares the scene delegate that iOS 27 requires at launch', () => {
    expect(readPlist(generatedProject.resolvePath(INFO_PLIST))).toHaveProperty(
      'UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication',
      [expect.objectContaining({ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' })],
    );
  });

  it('provides the React Native factory to the scene delegate', () => {
    expect(generatedProject.readFile(APP_DELEGATE)).toMatch(
      /class AppDelegate:.*ExpoReactNativeFactoryProvider/,
    );
  });

  it('does not start React Native in the app delegate', () => {
    expect(generatedProject.readFile(APP_DELEGATE)).not.toContain('startReactNative');
  });

  it('creates the database directory and excludes it from backup before React Native starts', () => {
    const expectedOrder = [
      'didFinishLaunchingWithOptions',
      '.documentDirectory',
      'appendingPathComponent("SQLite"',
      'createDirectory(at: databaseDirectory',
      'resourceValues.isExcludedFromBackup = true',
      'databaseDirectory.setResourceValues(resourceValues)',
      'reactNativeFactory = factory',
    ];
    const source = generatedProject.readFile(APP_DELEGATE);

    const actualOrder = expectedOrder
      .filter((fragment) => source.includes(fragment))
      .sort((first, second) => source.indexOf(first) - source.indexOf(second));

    expect(actualOrder).toEqual(expectedOrder);
  });

  it('does not opt AsyncStorage into backup', () => {
    expect(readPlist(generatedProject.resolvePath(INFO_PLIST))).not.toHaveProperty(
      'RCTAsyncStorageExcludeFromBackup',
    );
  });

  it('has no usage description', () => {
    const keys = Object.keys(readPlist(generatedProject.resolvePath(INFO_PLIST)));

    expect(keys.filter((key) => key.includes('UsageDescription'))).toEqual([]);
  });

  it('has no entitlement', () => {
    expect(readPlist(generatedProject.resolvePath('Talus/Talus.entitlements'))).toEqual({});
  });

  it('declares no tracking and no data collection', () => {
    expect(readPlist(generatedProject.resolvePath(PRIVACY_MANIFEST))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyTrackingDomains: [],
      NSPrivacyCollectedDataTypes: [],
    });
  });

  it('declares exactly the required-reason APIs that the libraries declare', () => {
    const expectedReasons = listLibraryFiles('ios', /\.xcprivacy$/).flatMap(listApiReasons);

    const declaredReasons = listApiReasons(generatedProject.resolvePath(PRIVACY_MANIFEST));

    expect(new Set(declaredReasons)).toEqual(new Set(expectedReasons));
  });

  it('draws the splash screen on the Dark background in every system appearance', () => {
    const variants: { color: { components: Record<'red' | 'green' | 'blue', string> } }[] =
      JSON.parse(generatedProject.readFile(SPLASH_COLOR_SET)).colors;

    expect(variants.map(({ color }) => formatHexColor(color.components))).toEqual([
      colors.Dark.background,
    ]);
  });

  it('gives the root view the Dark background', () => {
    const expectedArgb = Number.parseInt(colors.Dark.background.replace('#', 'FF'), 16);

    expect(readPlist(generatedProject.resolvePath(INFO_PLIST))).toHaveProperty(
      'RCTRootViewBackgroundColor',
      expectedArgb,
    );
  });
});

describe('the iOS libraries', () => {
  function readLibrarySources(pathPattern: RegExp) {
    return listLibraryFiles('ios', pathPattern)
      .map((filePath) => fs.readFileSync(filePath, 'utf8'))
      .join('\n');
  }

  it('store databases in Documents/SQLite, the directory that the plugin excludes', () => {
    expect(readLibrarySources(/\/SQLiteModule\.swift$/)).toContain(
      'documentDirectory?.appendingPathComponent("SQLite")',
    );
  });

  it('exclude AsyncStorage from backup by default', () => {
    expect(readLibrarySources(/\/RNCAsyncStorage\.mm$/)).toContain('isExcludedFromBackup = @YES;');
  });
});

describe('a repeated iOS prebuild', () => {
  let project: NativeProject;

  beforeEach(() => {
    project = new NativeProject('ios', generatedProject);
  });
  afterEach(() => project.remove());

  it('leaves the app delegate unchanged', () => {
    const expectedSource = project.readFile(APP_DELEGATE);

    project.runPrebuild();

    expect(project.readFile(APP_DELEGATE)).toBe(expectedSource);
  });

  it('fails if the app delegate lacks the anchor line', () => {
    project.replaceInFile(APP_DELEGATE, 'let delegate =', 'let renamedDelegate =');

    expect(() => project.runPrebuild()).toThrow('update LAUNCH_ANCHOR');
  });
});
