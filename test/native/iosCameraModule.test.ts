import { readFileSync } from 'node:fs';
import path from 'node:path';
import { codegenConfig } from '../../package.json';

const readText = (...segments: string[]) =>
  readFileSync(path.resolve(__dirname, '../..', ...segments), 'utf8');

const specSource = readText(
  codegenConfig.jsSrcsDir,
  'imagePicker/specs/NativeCameraPermissionIOS.ts',
);
const objectiveCSource = readText('ios/Longlist/RCTCameraPermission.mm');

describe('CameraPermissionIOS native module', () => {
  it('has the module and class names in codegenConfig', () => {
    const className = codegenConfig.ios.modulesProvider.CameraPermissionIOS;
    expect(objectiveCSource).toContain(`@implementation ${className}\n`);
    expect(objectiveCSource).toContain('return @"CameraPermissionIOS";');
    expect(specSource).toContain("get<Spec>('CameraPermissionIOS')");
  });

  it('implements exactly the methods of the spec', () => {
    const listNames = (source: string, pattern: RegExp) =>
      [...source.matchAll(pattern)].map((match) => match[1]);
    expect(listNames(objectiveCSource, /^- \(void\)(\w+):/gm)).toEqual(
      listNames(specSource, /^ {2}(\w+)\(/gm),
    );
  });
});
