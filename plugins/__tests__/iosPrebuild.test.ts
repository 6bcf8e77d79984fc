import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { IOSConfig } from 'expo/config-plugins';

import { bundleId } from '../../app.identifiers.json';
import { runPrebuild } from './runPrebuild';

const { getPbxproj, getBuildConfigurationsForListId, unquote } = IOSConfig.XcodeUtils;

const APP_GROUPS = 'com.apple.security.application-groups';
const FAMILY_CONTROLS = 'com.apple.developer.family-controls';
const HEALTHKIT = 'com.apple.developer.healthkit';

const TARGETS = [
  {
    name: 'Stridejar',
    identifier: bundleId,
    entitlements: [FAMILY_CONTROLS, HEALTHKIT, `${HEALTHKIT}.background-delivery`, APP_GROUPS],
  },
  {
    name: 'StridejarMonitor',
    identifier: `${bundleId}.monitor`,
    entitlements: [FAMILY_CONTROLS, APP_GROUPS],
  },
  {
    name: 'StridejarShieldAction',
    identifier: `${bundleId}.shield-action`,
    entitlements: [FAMILY_CONTROLS, APP_GROUPS],
  },
  {
    name: 'StridejarShieldConfiguration',
    identifier: `${bundleId}.shield-configuration`,
    entitlements: [FAMILY_CONTROLS, APP_GROUPS],
  },
  { name: 'StridejarWidget', identifier: `${bundleId}.widget`, entitlements: [APP_GROUPS] },
];

interface ObjectReference {
  value: string;
}

let projectDirectory: string;
let project: ReturnType<typeof getPbxproj>;

beforeAll(() => {
  projectDirectory = runPrebuild('ios');
  project = getPbxproj(projectDirectory);
});

function resolveIosPath(path: string): string {
  return join(projectDirectory, 'ios', unquote(path));
}

function getObject({ value: id }: ObjectReference) {
  const sections = project.hash.project.objects;
  return Object.keys(sections)
    .map((type) => sections[type][id])
    .find(Boolean);
}

function getTarget(targetName: string) {
  const [id] = IOSConfig.Target.findNativeTargetByName(project, targetName);
  return getObject({ value: id });
}

/** Returns a build setting, and asserts that Debug and Release agree on it. */
function getBuildSetting(targetName: string, key: string): string {
  const [debugValue, releaseValue] = getBuildConfigurationsForListId(
    project,
    getTarget(targetName).buildConfigurationList,
  ).map(([, configuration]) => configuration.buildSettings[key]);
  expect(debugValue).toBe(releaseValue);
  return unquote(String(releaseValue));
}

/** Returns the XML of the property list that a build setting names, without indentation. */
function readPlist(targetName: string, key: 'INFOPLIST_FILE' | 'CODE_SIGN_ENTITLEMENTS'): string {
  const path = resolveIosPath(getBuildSetting(targetName, key));
  return readFileSync(path, 'utf8').replace(/>\s+</g, '><');
}

function getPlistKeys(plist: string): string[] {
  return [...(plist.match(/(?<=<key>)[^<]+/g) ?? [])].sort();
}

function getAppBuildFiles(phaseType: string): { path: string; type: string }[] {
  const phases: ObjectReference[] = getTarget('Stridejar').buildPhases;
  return phases
    .map(getObject)
    .filter((phase) => phase.isa === phaseType)
    .flatMap((phase) => phase.files.map(getObject))
    .map((buildFile) => getObject({ value: buildFile.fileRef }))
    .map((file) => ({ path: unquote(file.path), type: file.lastKnownFileType }));
}

it('generates the app and four extensions', () => {
  const names = IOSConfig.Target.getNativeTargets(project).map(([, { name }]) => unquote(name));

  expect(names.sort()).toEqual(TARGETS.map(({ name }) => name));
});

it('embeds every extension in the app', () => {
  const paths = getAppBuildFiles('PBXCopyFilesBuildPhase').map(({ path }) => path);

  expect(paths.sort()).toEqual(TARGETS.slice(1).map(({ name }) => `${name}.appex`));
});

describe.each(TARGETS)('$name', ({ name, identifier, entitlements }) => {
  it('derives its bundle identifier from bundleId', () => {
    expect(getBuildSetting(name, 'PRODUCT_BUNDLE_IDENTIFIER')).toBe(identifier);
  });

  it('targets iOS 17.4', () => {
    expect(getBuildSetting(name, 'IPHONEOS_DEPLOYMENT_TARGET')).toBe('17.4');
  });

  it('has only the entitlements that it uses, and no aps-environment', () => {
    expect(getPlistKeys(readPlist(name, 'CODE_SIGN_ENTITLEMENTS'))).toEqual(entitlements);
  });

  it('compiles targets/_shared', () => {
    const groups: ObjectReference[] = getTarget(name).fileSystemSynchronizedGroups;

    expect(groups.map((group) => unquote(getObject(group).path))).toContain('_shared');
  });

  it('excludes no Swift file of its directories', () => {
    const groups: ObjectReference[] = getTarget(name).fileSystemSynchronizedGroups;

    // In a directory that the target owns, an exception excludes a path relative to the directory.
    const excludedPaths = groups
      .map(getObject)
      .flatMap((group) =>
        (group.exceptions as ObjectReference[])
          .flatMap((exception) => getObject(exception).membershipExceptions)
          .map((path) => join(projectDirectory, 'targets', unquote(group.path), unquote(path))),
      );

    expect(excludedPaths.filter((path) => path.endsWith('.swift') && existsSync(path))).toEqual([]);
  });

  it('is a member of the App Group', () => {
    expect(readPlist(name, 'CODE_SIGN_ENTITLEMENTS')).toContain(
      `<key>${APP_GROUPS}</key><array><string>group.${bundleId}</string></array>`,
    );
  });
});

it.each([
  ['StridejarMonitor', 'DeviceActivityMonitorExtension'],
  ['StridejarShieldAction', 'ShieldActionExtension'],
  ['StridejarShieldConfiguration', 'ShieldConfigurationExtension'],
])('%s declares the principal class of its Info.plist', (targetName, className) => {
  const sourceDirectory = dirname(resolveIosPath(getBuildSetting(targetName, 'INFOPLIST_FILE')));

  expect(readPlist(targetName, 'INFOPLIST_FILE')).toContain(`$(PRODUCT_MODULE_NAME).${className}<`);
  expect(readFileSync(join(sourceDirectory, `${className}.swift`), 'utf8')).toContain(
    `class ${className}:`,
  );
});

describe('Info.plist of the app', () => {
  it('has usage descriptions for health and motion', () => {
    expect(getPlistKeys(readPlist('Stridejar', 'INFOPLIST_FILE'))).toEqual(
      expect.arrayContaining([
        'NSHealthShareUsageDescription',
        'NSHealthUpdateUsageDescription',
        'NSMotionUsageDescription',
      ]),
    );
  });

  it.each([
    ['Live Activities', '<key>NSSupportsLiveActivities</key><true/>'],
    ['the URL scheme', '<key>CFBundleURLSchemes</key><array><string>stridejar</string>'],
    ['the scene life cycle', '<key>UIApplicationSceneManifest</key>'],
  ])('declares %s', (_description, expectedXml) => {
    expect(readPlist('Stridejar', 'INFOPLIST_FILE')).toContain(expectedXml);
  });

  it('declares neither fetch nor any other background mode', () => {
    expect(getPlistKeys(readPlist('Stridejar', 'INFOPLIST_FILE'))).not.toContain(
      'UIBackgroundModes',
    );
  });
});

describe('App Intents', () => {
  it('compiles the intents in the app target', () => {
    const path = '../plugins/appIntents/StridejarIntents.swift';

    expect(getAppBuildFiles('PBXSourcesBuildPhase')).toContainEqual({
      path,
      type: 'sourcecode.swift',
    });
    expect(existsSync(resolveIosPath(path))).toBe(true);
  });

  it.each(['Localizable', 'AppShortcuts'])('bundles the %s string catalog', (name) => {
    expect(getAppBuildFiles('PBXResourcesBuildPhase')).toContainEqual({
      path: `../plugins/appIntents/${name}.xcstrings`,
      type: 'text.json.xcstrings',
    });
  });
});

describe('local module', () => {
  it('is autolinked', () => {
    const output = execFileSync(
      'node_modules/.bin/expo-modules-autolinking',
      ['resolve', '--platform', 'apple', '--json'],
      { cwd: projectDirectory, encoding: 'utf8' },
    );

    expect(JSON.parse(output).modules).toContainEqual(
      expect.objectContaining({
        swiftModuleNames: ['StridejarNative'],
        modules: [expect.objectContaining({ class: 'StridejarNativeModule' })],
      }),
    );
  });

  it('has a valid symlink to every file of targets/_shared', () => {
    const unlinkedFiles = readdirSync(join(projectDirectory, 'targets/_shared')).filter(
      (fileName) =>
        !['Core', 'Module'].some((directory) =>
          existsSync(
            resolveIosPath(`../modules/stridejar-native/ios/${directory}/Shared/${fileName}`),
          ),
        ),
    );

    expect(unlinkedFiles).toEqual([]);
  });
});
