import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const IOS_DIRECTORY = path.join(ROOT_DIRECTORY, 'ios');
const APP_DIRECTORY = path.join(IOS_DIRECTORY, 'Longlist');
const PROJECT_DIRECTORY = path.join(IOS_DIRECTORY, 'Longlist.xcodeproj');

const project = xcode.project(path.join(PROJECT_DIRECTORY, 'project.pbxproj')).parseSync();
const { objects } = project.hash.project;
const target = project.getFirstTarget().firstTarget;
const info = readPlist('Info.plist');
const fontPaths = findFiles(path.join(ROOT_DIRECTORY, 'assets/fonts'), /\.ttf$/);

function readAppFile(fileName: string) {
  return readFileSync(path.join(APP_DIRECTORY, fileName), 'utf8');
}

function readPlist(fileName: string) {
  return plist.parse(readAppFile(fileName));
}

function findFiles(directory: string, pattern: RegExp) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => pattern.test(fileName))
    .map((fileName) => path.join(directory, fileName))
    .sort();
}

function removeQuotes(value: unknown = '') {
  return String(value).replaceAll('"', '');
}

/** The id and absolute path of each file reference below the group or file `id`. */
function resolveReferences(id: string, parentDirectory: string): [string, string][] {
  const node = objects.PBXGroup[id] ?? objects.PBXFileReference[id];
  const nodePath = path.join(parentDirectory, removeQuotes(node.path));
  if (!node.children) return [[id, nodePath]];
  return node.children.flatMap((child) => resolveReferences(child.value, nodePath));
}

function getBuildPhasePaths(phaseType: string) {
  const { mainGroup } = project.getFirstProject().firstProject;
  const pathsById = new Map(resolveReferences(mainGroup, IOS_DIRECTORY));
  return target.buildPhases
    .flatMap((phase) => objects[phaseType][phase.value]?.files ?? [])
    .map((file) => pathsById.get(objects.PBXBuildFile[file.value].fileRef))
    .sort();
}

function getBuildSetting(configurationName: string, key: string) {
  const { buildConfigurations } = objects.XCConfigurationList[target.buildConfigurationList];
  const { value } = buildConfigurations.find(({ comment }) => comment === configurationName);
  return removeQuotes(objects.XCBuildConfiguration[value].buildSettings[key]);
}

describe('Xcode project', () => {
  it('compiles exactly the native source files on disk', () => {
    expect(getBuildPhasePaths('PBXSourcesBuildPhase')).toEqual(
      findFiles(APP_DIRECTORY, /\.(swift|mm?)$/),
    );
  });

  it('bundles exactly the resources and the fonts in assets/fonts', () => {
    const resourcePaths = findFiles(APP_DIRECTORY, /\.(storyboard|xcassets|xcprivacy)$/);
    expect(getBuildPhasePaths('PBXResourcesBuildPhase')).toEqual(
      [...resourcePaths, ...fontPaths].sort(),
    );
  });

  it.each(['Debug', 'Release'])('signs an iPhone app with its entitlements in %s', (name) => {
    expect(getBuildSetting(name, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe('app.longlist');
    expect(getBuildSetting(name, 'TARGETED_DEVICE_FAMILY')).toBe('1');
    expect(getBuildSetting(name, 'CODE_SIGN_ENTITLEMENTS')).toBe('Longlist/Longlist.entitlements');
  });

  it('offers the dev entry point in the Debug launch action of the scheme', () => {
    const schemePath = path.join(PROJECT_DIRECTORY, 'xcshareddata/xcschemes/Longlist.xcscheme');
    const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
    expect(parser.parse(readFileSync(schemePath)).Scheme.LaunchAction).toMatchObject({
      buildConfiguration: 'Debug',
      EnvironmentVariables: {
        EnvironmentVariable: { key: 'ENTRY_FILE', value: 'dev/index.native.js' },
      },
    });
  });

  it('reads ENTRY_FILE only in Debug builds', () => {
    const source = readAppFile('AppDelegate.swift');
    expect(source).toContain('ENTRY_FILE');
    expect(source.replace(/#if DEBUG.*?#else/gs, '')).not.toContain('ENTRY_FILE');
  });
});

describe('iOS property lists', () => {
  it('registers every font', () => {
    expect(info.UIAppFonts).toEqual(fontPaths.map((fontPath) => path.basename(fontPath)));
  });

  it('names a scene delegate that exists', () => {
    const { UISceneConfigurations } = info.UIApplicationSceneManifest;
    const [configuration] = UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = configuration.UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');
    expect(readAppFile(`${className}.swift`)).toContain(
      `class ${className}: UIResponder, UIWindowSceneDelegate`,
    );
  });

  it('enables CloudKit sharing and silent pushes', () => {
    expect(info).toMatchObject({
      CKSharingSupported: true,
      UIBackgroundModes: ['remote-notification'],
    });
    expect(readPlist('Longlist.entitlements')).toMatchObject({
      'aps-environment': 'development',
      'com.apple.developer.icloud-container-identifiers': [expect.stringMatching(/^iCloud\./)],
      'com.apple.developer.icloud-services': ['CloudKit'],
    });
  });

  it('describes the use of the camera and photos, and no other permission', () => {
    expect(Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'))).toEqual([
      ['NSCameraUsageDescription', expect.stringContaining('cover')],
      ['NSPhotoLibraryUsageDescription', expect.stringContaining('cover')],
    ]);
  });

  it('supports only portrait', () => {
    expect(info.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
  });

  it('declares no tracking and no collected data', () => {
    expect(readPlist('PrivacyInfo.xcprivacy')).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('iOS artwork', () => {
  it('has an opaque 1024-pixel app icon', () => {
    const iconDirectory = 'Images.xcassets/AppIcon.appiconset';
    const [image] = JSON.parse(readAppFile(`${iconDirectory}/Contents.json`)).images;
    const png = readFileSync(path.join(APP_DIRECTORY, iconDirectory, image.filename));
    // Fields of the IHDR chunk. Colour type 2 is RGB without alpha.
    expect({
      width: png.readUInt32BE(16),
      height: png.readUInt32BE(20),
      colorType: png[25],
    }).toEqual({ width: 1024, height: 1024, colorType: 2 });
  });

  it('keeps the launch storyboard visible until JavaScript hides it', () => {
    expect(readAppFile('AppDelegate.swift')).toContain(
      `RNBootSplash.initWithStoryboard("${info.UILaunchStoryboardName}"`,
    );
  });

  it('has the assets that the launch storyboard names', () => {
    const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
    const storyboard = readAppFile(`${info.UILaunchStoryboardName}.storyboard`);
    const { image, namedColor } = parser.parse(storyboard).document.resources;
    const missingAssets = [`${image.name}.imageset`, `${namedColor.name}.colorset`].filter(
      (name) => !existsSync(path.join(APP_DIRECTORY, 'Images.xcassets', name, 'Contents.json')),
    );
    expect(missingAssets).toEqual([]);
  });
});
