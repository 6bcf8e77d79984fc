/** @jest-environment node */
import { AndroidConfig, XML } from 'expo/config-plugins';
import { readdirSync, readFileSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';

import identifiers from '../../app.identifiers.json';
import { runPrebuild } from './runPrebuild';

jest.useRealTimers();

const projectDirectory = runPrebuild('android');
const appDirectory = join(projectDirectory, 'android/app/src/main');
const moduleDirectory = join(projectDirectory, 'modules/stridejar-native/android/src/main');

function readText(...pathSegments: string[]): string {
  return readFileSync(join(...pathSegments), 'utf8');
}

function readXml(...pathSegments: string[]): Promise<any> {
  return XML.parseXMLAsync(readText(...pathSegments));
}

async function readApplication(sourceDirectory: string) {
  return (await readXml(sourceDirectory, 'AndroidManifest.xml')).manifest.application[0];
}

function listModuleFiles(pattern: RegExp): string[] {
  return readdirSync(moduleDirectory, { recursive: true, encoding: 'utf8' })
    .filter((path) => pattern.test(path))
    .map((path) => join(moduleDirectory, path));
}

/** Returns `type/name` for each match of `pattern`, which captures a resource type and name. */
function findResources(paths: string[], pattern: RegExp): string[] {
  return paths.flatMap((path) =>
    [...readText(path).matchAll(pattern)].map(([, type, name]) => `${type}/${name}`),
  );
}

function listValues(pathPattern: RegExp): string[] {
  return findResources(listModuleFiles(pathPattern), /<(string|color|style) name="([\w.]+)"/g);
}

function listViewIds(pathPattern: RegExp): string[] {
  return findResources(listModuleFiles(pathPattern), /@\+(id)\/(\w+)/g);
}

describe('the app manifest', () => {
  it('requests only the permissions that the app uses', async () => {
    const { manifest } = await readXml(appDirectory, 'AndroidManifest.xml');
    const permissions: AndroidConfig.Manifest.ManifestUsesPermission[] =
      manifest['uses-permission'];

    const requestedNames = permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']);

    expect(requestedNames.sort()).toEqual([
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.INTERNET',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.VIBRATE',
      'android.permission.health.READ_HEALTH_DATA_IN_BACKGROUND',
      'android.permission.health.READ_STEPS',
      'android.permission.health.READ_WHEELCHAIR_PUSHES',
    ]);
  });

  it('disables backup', async () => {
    expect((await readApplication(appDirectory)).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all data from %s', async (section) => {
    const rules = await readXml(appDirectory, 'res/xml/data_extraction_rules.xml');

    expect(rules['data-extraction-rules'][section][0].exclude).toEqual(
      ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
        $: { domain, path: '.' },
      })),
    );
  });

  it('attaches the shortcuts to the main activity', async () => {
    const manifest = await readXml(appDirectory, 'AndroidManifest.xml');

    expect(AndroidConfig.Manifest.getMainActivityOrThrow(manifest)).toMatchObject({
      'meta-data': [
        { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
      ],
    });
  });

  it('has one shortcut per deep link', async () => {
    const { shortcuts } = await readXml(appDirectory, 'res/xml/shortcuts.xml');

    expect(shortcuts.shortcut).toMatchObject(
      ['stridejar://today', 'stridejar://progress', 'stridejar://session'].map((url) => ({
        intent: [
          {
            $: {
              'android:data': url,
              'android:targetPackage': identifiers.bundleId,
              'android:targetClass': 'expo.modules.stridejar.links.ShortcutActivity',
            },
          },
        ],
      })),
    );
  });

  it('handles the scheme of the deep links', async () => {
    const manifest = await readXml(appDirectory, 'AndroidManifest.xml');

    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toContain('stridejar');
  });

  it('has an adaptive icon with a monochrome layer', () => {
    expect(readText(appDirectory, 'res/mipmap-anydpi-v26/ic_launcher.xml')).toContain(
      '<monochrome',
    );
  });

  it('requires Android 8', () => {
    expect(readText(projectDirectory, 'android/gradle.properties')).toContain(
      'android.minSdkVersion=26',
    );
  });
});

// Gradle merges this manifest into the app's at build time, after prebuild.
describe('the module manifest', () => {
  it('lets only the system bind the accessibility service', async () => {
    expect((await readApplication(moduleDirectory)).service).toMatchObject([
      { $: { 'android:permission': 'android.permission.BIND_ACCESSIBILITY_SERVICE' } },
    ]);
  });

  it('subscribes the service to window events only', async () => {
    const service = await readXml(moduleDirectory, 'res/xml/stridejar_blocking_service.xml');

    expect(service['accessibility-service'].$).toMatchObject({
      'android:accessibilityEventTypes':
        'typeWindowStateChanged|typeWindowsChanged|typeWindowContentChanged',
      'android:accessibilityFlags': 'flagRetrieveInteractiveWindows',
      'android:canRetrieveWindowContent': 'true',
      'android:isAccessibilityTool': 'false',
    });
  });

  it('keeps the block screen private and out of Recents', async () => {
    expect((await readApplication(moduleDirectory)).activity[0].$).toMatchObject({
      'android:name': 'expo.modules.stridejar.blocking.BlockActivity',
      'android:excludeFromRecents': 'true',
      'android:exported': 'false',
      'android:taskAffinity': '',
    });
  });

  it('starts shortcuts outside the task of the main activity', async () => {
    expect((await readApplication(moduleDirectory)).activity[1].$).toMatchObject({
      'android:name': 'expo.modules.stridejar.links.ShortcutActivity',
      'android:taskAffinity': '',
    });
  });

  it.each([
    'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE',
    'android.intent.action.VIEW_PERMISSION_USAGE',
  ])('handles %s instead of the main activity', (action) => {
    expect(readText(moduleDirectory, 'AndroidManifest.xml')).toContain(action);
    expect(readText(appDirectory, 'AndroidManifest.xml')).not.toContain(action);
  });

  it('names only classes that exist', () => {
    const declaredClasses = listModuleFiles(/\.kt$/).flatMap((path) =>
      [...readText(path).matchAll(/^class (\w+)/gm)].map(
        ([, name]) => `${basename(dirname(path))}.${name}`,
      ),
    );
    const manifest = readText(moduleDirectory, 'AndroidManifest.xml');
    const componentPattern =
      /<(?:activity|receiver|service)\s+android:name="expo\.modules\.stridejar\.(.+)"/g;
    const componentClasses = [...manifest.matchAll(componentPattern)].map(([, name]) => name);

    expect(componentClasses).toHaveLength(6);
    expect(declaredClasses).toEqual(expect.arrayContaining(componentClasses));
  });
});

describe('the module resources', () => {
  const kotlinReferencePattern = /(?<!android\.)\bR\.(\w+)\.(\w+)/g;
  const definedResources = [
    ...listModuleFiles(/^res\/(drawable|font|layout|xml)\//).map(
      (path) => `${basename(dirname(path))}/${parse(path).name}`,
    ),
    ...listValues(/^res\/values\//),
    ...listViewIds(/^res\/layout\//),
  ];

  it('are well-formed XML', async () => {
    for (const path of listModuleFiles(/\.xml$/)) {
      await expect(readXml(path)).resolves.not.toBeNull();
    }
  });

  it('include every resource that Kotlin names', () => {
    const references = findResources(listModuleFiles(/\.kt$/), kotlinReferencePattern);

    expect(references).toContain('layout/stridejar_block_screen');
    expect(references.filter((name) => !definedResources.includes(name))).toEqual([]);
  });

  it('include every resource that XML names', () => {
    const paths = [...listModuleFiles(/\.xml$/), join(appDirectory, 'res/xml/shortcuts.xml')];
    const references = findResources(paths, /@(\w+)\/([\w.]+)/g);

    expect(references).toContain('drawable/stridejar_shortcut_today');
    expect(references.filter((name) => !definedResources.includes(name))).toEqual([]);
  });

  it.each(['small', 'medium'])('give the %s widget every view that Kotlin binds', (size) => {
    const boundIds = findResources(
      listModuleFiles(/WidgetViews\.kt$/),
      kotlinReferencePattern,
    ).filter((name) => name.startsWith('id/'));
    const layoutIds = listViewIds(new RegExp(`layout/stridejar_widget_(${size}|milestone)`));

    expect(new Set(layoutIds)).toEqual(new Set(boundIds));
  });

  it.each(['es', 'de', 'fr'])('translate every string into %s', (language) => {
    expect(listValues(new RegExp(`values-${language}/strings`))).toEqual(
      listValues(/values\/strings/),
    );
  });

  it('have a dark variant of every color', () => {
    expect(listValues(/values-night\/colors/)).toEqual(listValues(/values\/colors/));
  });
});
