import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { createInvitationMessage } from '@/services/cloudSync/drive/invitations';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const APP_DIRECTORY = path.join(PROJECT_DIRECTORY, 'android/app');
const MAIN_DIRECTORY = path.join(APP_DIRECTORY, 'src/main');
const SOURCE_DIRECTORY = path.join(MAIN_DIRECTORY, 'java/app/longlist');
const RESOURCE_DIRECTORY = path.join(MAIN_DIRECTORY, 'res');

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => ['uses-permission', 'intent-filter', 'category', 'exclude'].includes(name),
});

const readText = (...segments: string[]) => readFileSync(path.join(...segments), 'utf8');
const findMatches = (text: string, pattern: RegExp) =>
  [...text.matchAll(pattern)].map((match) => match[1]!);

const manifestText = readText(MAIN_DIRECTORY, 'AndroidManifest.xml');
const { manifest } = xmlParser.parse(manifestText);
const { application } = manifest;
const buildScript = readText(APP_DIRECTORY, 'build.gradle');
const resourcePaths = readdirSync(RESOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' }).filter(
  (resourcePath) => resourcePath.endsWith('.xml'),
);

describe('manifest', () => {
  it('requests only the internet and notification permissions', () => {
    const requestedPermissions = manifest['uses-permission'].filter(
      ({ node }) => node !== 'remove',
    );
    expect(requestedPermissions.map(({ name }) => name)).toEqual([
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
    ]);
  });

  it('opens the link of an invitation message', () => {
    const link = new URL(createInvitationMessage('A', 'a@example.com', 'id').split('\n').at(-1)!);
    expect(application.activity['intent-filter']).toContainEqual({
      action: { name: 'android.intent.action.VIEW' },
      category: [
        { name: 'android.intent.category.DEFAULT' },
        { name: 'android.intent.category.BROWSABLE' },
      ],
      data: { scheme: link.protocol.slice(0, -1), host: link.host },
    });
  });

  it('excludes app data from backup and device transfer', () => {
    const rulesPath = `${application.dataExtractionRules.slice(1)}.xml`;
    const rules = xmlParser.parse(readText(RESOURCE_DIRECTORY, rulesPath))['data-extraction-rules'];
    expect(application.allowBackup).toBe('false');
    expect(rules['cloud-backup'].exclude).toContainEqual({ domain: 'database', path: '.' });
    expect(rules['device-transfer']).toEqual(rules['cloud-backup']);
  });
});

describe('Kotlin sources', () => {
  it('are all reachable from the manifest', () => {
    const classNames = readdirSync(SOURCE_DIRECTORY).map((name) => path.basename(name, '.kt'));
    const reachableNames = new Set(
      [application.name, application.activity.name].map((name) => name.slice(1)),
    );
    for (const className of reachableNames) {
      const source = readText(SOURCE_DIRECTORY, `${className}.kt`);
      for (const name of classNames) if (source.includes(`${name}(`)) reachableNames.add(name);
    }
    expect([...reachableNames].sort()).toEqual(classNames.sort());
  });

  it('implement every method of the native spec with the same parameters', () => {
    const spec = readText(
      PROJECT_DIRECTORY,
      'src/services/cloudSync/specs/NativeGoogleAccountAndroid.ts',
    );
    const expectedSignatures = [...spec.matchAll(/^ {2}(\w+)\((.*)\): Promise</gm)].map(
      ([, name, parameters]) =>
        `${name}(${parameters!.replaceAll('string', 'String')}${parameters && ', '}promise: Promise)`,
    );
    const source = readText(SOURCE_DIRECTORY, 'GoogleAccountModule.kt');
    expect(findMatches(source, /override fun (.*promise: Promise\))/g)).toEqual(expectedSignatures);
    expect(expectedSignatures).toHaveLength(findMatches(spec, /(Promise<)/g).length);
  });

  it('import the spec from the package that codegen uses', () => {
    const { codegenConfig } = JSON.parse(readText(PROJECT_DIRECTORY, 'package.json'));
    expect(readText(SOURCE_DIRECTORY, 'GoogleAccountModule.kt')).toContain(
      `import ${codegenConfig.android.javaPackageName}.NativeGoogleAccountAndroidSpec`,
    );
  });
});

describe('resources', () => {
  const resourceTexts = resourcePaths.map((name) => readText(RESOURCE_DIRECTORY, name));

  it.each(resourcePaths)('%s is well-formed', (resourcePath) => {
    expect(XMLValidator.validate(readText(RESOURCE_DIRECTORY, resourcePath))).toBe(true);
  });

  it('define every referenced resource', () => {
    const allText = [manifestText, ...resourceTexts].join('\n');
    const definedNames = [
      ...resourcePaths.map((name) => name.replace(/(-[\w-]+)?[\\/](\w+)\.xml$/, '/$2')),
      ...[...allText.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
        ([, type, name]) => `${type}/${name}`,
      ),
    ];
    expect(definedNames).toEqual(expect.arrayContaining(findMatches(allText, /@(\w+\/\w+)/g)));
  });

  it.each([
    'drawable/ic_launcher_foreground.xml',
    'drawable/ic_notification.xml',
    'drawable/splash_logo.xml',
    'mipmap-anydpi/ic_launcher.xml',
  ])('%s has the paths of the brand mark', (resourcePath) => {
    const markPaths = findMatches(
      readText(PROJECT_DIRECTORY, 'assets/brand/mark.svg'),
      / d="(.+?)"/g,
    );
    const drawablePaths = findMatches(
      readText(RESOURCE_DIRECTORY, resourcePath),
      /pathData="(.+?)"/g,
    );
    expect(drawablePaths.slice(-markPaths.length)).toEqual(markPaths);
  });
});

describe('Gradle build', () => {
  it('packages every font as fonts/<family>.ttf', () => {
    const [assetsPath] = findMatches(buildScript, /assets\.srcDir\("(.+)"\)/g);
    const fontNames = readdirSync(path.join(PROJECT_DIRECTORY, 'assets/fonts'));
    expect(readdirSync(path.join(APP_DIRECTORY, assetsPath!, 'fonts'))).toEqual(fontNames);
  });

  it("points to Notifee's Maven repository", () => {
    const rootScript = readText(PROJECT_DIRECTORY, 'android/build.gradle');
    const [repositoryPath] = findMatches(rootScript, /uri\("\$rootDir\/(.+)"\)/g);
    const groupDirectory = path.join(PROJECT_DIRECTORY, 'android', repositoryPath!, 'app/notifee');
    expect(readdirSync(groupDirectory)).toContain('core');
  });

  it('contains no signing secret and does not sign releases with the debug key', () => {
    expect(buildScript).not.toMatch(/Password\s+['"]|signingConfigs\.debug/);
  });
});
