import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import typescript from 'typescript';
import { codegenConfig } from '../../package.json';

const MODULE_DIRECTORY = path.resolve(__dirname, '../../ios/Longlist/CloudKit');
const SPEC_PATH = path.resolve(
  __dirname,
  '../..',
  codegenConfig.jsSrcsDir,
  'cloudSync/specs/NativeCloudKitIOS.ts',
);

const specSource = readFileSync(SPEC_PATH, 'utf8');
const objectiveCSource = readFileSync(path.join(MODULE_DIRECTORY, 'RCTCloudKit.mm'), 'utf8');
const swiftSource = readdirSync(MODULE_DIRECTORY)
  .filter((fileName) => fileName.endsWith('.swift'))
  .map((fileName) => readFileSync(path.join(MODULE_DIRECTORY, fileName), 'utf8'))
  .join('\n');

/** The first parameter has no label in an Objective-C selector. */
function createSelector(methodName: string, parameterNames: string[]) {
  return parameterNames.length === 0
    ? methodName
    : [methodName, ...parameterNames.slice(1), ''].join(':');
}

function getLabels(text: string) {
  return [...text.matchAll(/\b([a-z]\w*):/g)].map((match) => match[1]!);
}

/** The selectors that codegen derives from the methods of `Spec`. */
function getSpecSelectors() {
  const file = typescript.createSourceFile(SPEC_PATH, specSource, typescript.ScriptTarget.Latest);
  const spec = file.statements.find(typescript.isInterfaceDeclaration)!;
  return spec.members.filter(typescript.isMethodSignature).map((method) => {
    const parameterNames = method.parameters.map((parameter) => parameter.name.getText(file));
    if (method.type?.getText(file).startsWith('Promise')) parameterNames.push('resolve', 'reject');
    return createSelector(method.name.getText(file), parameterNames);
  });
}

function getObjectiveCMethodBodies() {
  const methods = [...objectiveCSource.matchAll(/^- \(void\)((\w+)[^{]*)\{(.*?)^\}/gms)];
  return new Map(
    methods.map(([, signature, name, body]) => [
      createSelector(name!, getLabels(signature!)),
      body!,
    ]),
  );
}

function getSwiftSelectors() {
  return [...swiftSource.matchAll(/@objc public func (\w+)\(([^{]*)\{/g)].map(
    ([, name, parameters]) => createSelector(name!, getLabels(parameters!)),
  );
}

const specSelectors = getSpecSelectors();

describe('CloudKitIOS native module', () => {
  it('has the module and class names in codegenConfig', () => {
    const className = codegenConfig.ios.modulesProvider.CloudKitIOS;
    expect(objectiveCSource).toContain(`@implementation ${className}\n`);
    expect(objectiveCSource).toContain('return @"CloudKitIOS";');
    expect(specSource).toContain("getEnforcing<Spec>('CloudKitIOS')");
  });

  it('implements exactly the methods of the spec in Objective-C', () => {
    expect([...getObjectiveCMethodBodies().keys()].sort()).toEqual(
      [...specSelectors, 'invalidate'].sort(),
    );
  });

  it.each([...getObjectiveCMethodBodies()])('forwards %s to a Swift method', (selector, body) => {
    const [, name, labels] = body.match(/\.shared (\w+)(.*)/s)!;
    const forwardedSelector = createSelector(name!, getLabels(name + labels!.split('^')[0]!));
    const exceptions = { invalidate: 'stopEvents', startEvents: 'startEvents:' };
    expect(forwardedSelector).toBe(exceptions[selector] ?? selector);
    expect(getSwiftSelectors()).toContain(forwardedSelector);
  });
});
