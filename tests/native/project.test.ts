import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { tierTone } from '../../src/theme';
import {
  all,
  child,
  declaredTypes,
  ownSwiftFiles,
  parseSwift,
  readSwift,
  ROOT,
  swiftFiles,
  syntaxErrors,
} from '../contract/swift';
import { BUNDLE_ID, prebuild, TEAM_ID } from './prebuild';

const APP_GROUP = `group.${BUNDLE_ID}`;
const IN_GROUP = { 'com.apple.security.application-groups': [APP_GROUP] };
const IOS = { IPHONEOS_DEPLOYMENT_TARGET: '17.0' };
const WATCHOS = { WATCHOS_DEPLOYMENT_TARGET: '10.0', SDKROOT: 'watchos' };
const COMPANIONS = ['AdvisorWidget', 'AdvisorWatch', 'AdvisorComplication'];

/** Types, and the methods that extensions add to them. */
const declaredNames = (paths: string[]) =>
  paths.map(readSwift).flatMap((file) => [
    ...declaredTypes(file).map(([name]) => name),
    ...all(file, 'class_declaration')
      .filter((node) => child(node, 'extension'))
      .flatMap((node) => all(node, 'function_declaration'))
      .map((method) => child(method, 'simple_identifier')!.text()),
  ]);
const ownNames = declaredNames(ownSwiftFiles);
const textOf = (paths: string[]) => paths.map((path) => readFileSync(path, 'utf8')).join('\n');

/** The project's own names that these files use without declaring them. */
function undeclared(paths: string[]) {
  const declared = declaredNames(paths);
  return paths
    .map(readSwift)
    .flatMap((file) => [...all(file, 'type_identifier'), ...all(file, 'simple_identifier')])
    .map((node) => node.text())
    .filter((name) => ownNames.includes(name) && !declared.includes(name));
}

describe.each([
  ['without', false],
  ['with', true],
])('the Xcode project %s a Firebase file', (_, firebase) => {
  let ios: ReturnType<typeof prebuild>;
  beforeAll(() => {
    ios = prebuild({ firebase });
  });
  afterAll(() => ios?.remove());

  it('keeps debug information out of the release bundle', () => {
    const maps = ios.targets.HRAdvisor.configurations.map(
      (settings: any) => settings.SOURCEMAP_FILE,
    );
    expect(maps).toEqual([undefined, '$(TARGET_TEMP_DIR)/main.jsbundle.map']);
  });

  it('has four targets, each embedded in its parent', () => {
    const embeds = Object.entries(ios.targets).map(([name, target]) => [name, target.embeds]);
    expect(Object.fromEntries(embeds)).toEqual({
      HRAdvisor: ['AdvisorWatch.app', 'AdvisorWidget.appex'],
      AdvisorWidget: [],
      AdvisorWatch: ['AdvisorComplication.appex'],
      AdvisorComplication: [],
    });
  });

  it.each([
    ['HRAdvisor', '', IOS],
    ['AdvisorWidget', '.widget', IOS],
    [
      'AdvisorWatch',
      '.watch',
      { ...WATCHOS, INFOPLIST_KEY_WKCompanionAppBundleIdentifier: BUNDLE_ID },
    ],
    ['AdvisorComplication', '.watch.complication', WATCHOS],
  ])('gives %s its id, team and system version', (name, suffix, platform) => {
    const settings = expect.objectContaining({
      PRODUCT_BUNDLE_IDENTIFIER: BUNDLE_ID + suffix,
      DEVELOPMENT_TEAM: TEAM_ID,
      ...platform,
    });
    expect(ios.targets[name].configurations).toEqual([settings, settings]);
  });

  it('entitles the app to Health, its wakes and the app group, and not to push or iCloud', () => {
    const { entitlements, info } = ios.targets.HRAdvisor;
    expect(entitlements).toEqual({
      ...IN_GROUP,
      'com.apple.developer.healthkit': true,
      'com.apple.developer.healthkit.background-delivery': true,
    });
    expect(info.AppGroup).toBe(APP_GROUP);
  });

  it.each(COMPANIONS)('puts %s in the app group and nothing else', (name) => {
    const { entitlements, info, configurations } = ios.targets[name];
    expect(entitlements).toEqual(IN_GROUP);
    expect(info.AppGroup).toBe('$(APP_GROUP)');
    expect(configurations.map((settings: any) => settings.APP_GROUP)).toEqual([
      APP_GROUP,
      APP_GROUP,
    ]);
  });

  it.each(COMPANIONS)('compiles into %s one entry point and every type it uses', (name) => {
    const { sources } = ios.targets[name];
    expect(undeclared(sources)).toEqual([]);
    expect(textOf(sources).match(/^@main$/gm)).toHaveLength(1);
  });

  it.each(COMPANIONS)('gives %s every colour that it draws with', (name) => {
    const { sources, folders } = ios.targets[name];
    const named = [...textOf(sources).matchAll(/Color\("(\w+)"\)/g)].map((match) => match[1]);
    const tiers = Object.keys(tierTone).flatMap((tier) => [`${tier}Fill`, `${tier}Ink`]);
    const exists = (colour: string) =>
      existsSync(`${folders[0]}/Assets.xcassets/${colour}.colorset`);

    expect(named).toContain('page');
    expect([...named, ...tiers].filter((colour) => !exists(colour))).toEqual([]);
  });

  it('gives the watch app an icon', () => {
    expect(ios.has('../targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json')).toBe(true);
  });

  it('says why it reads Health, and refreshes in the background', () => {
    expect(ios.targets.HRAdvisor.info).toMatchObject({
      CFBundleDisplayName: 'HR Advisor',
      NSHealthShareUsageDescription: expect.stringContaining('heart rate variability'),
      NSHealthUpdateUsageDescription: expect.stringContaining('never writes'),
      UIBackgroundModes: ['fetch'],
      UIUserInterfaceStyle: 'Dark',
      UIApplicationSceneManifest: expect.any(Object),
      FirebaseCrashlyticsCollectionEnabled: false,
    });
  });

  describe('the app delegate', () => {
    const appDelegate = () =>
      new Map(declaredTypes(parseSwift(ios.text('HRAdvisor/AppDelegate.swift')))).get(
        'AppDelegate',
      )!;
    const method = (part: string) =>
      all(appDelegate(), 'function_declaration')
        .map((node) => node.text())
        .find((text) => text.includes(part));

    it('parses, and starts the React host without a window', () => {
      expect(syntaxErrors(appDelegate())).toEqual([]);
      expect(method('func startReactHost')).toMatch(/^@objc [^]*\.initializeReactHost\(/);
      expect(appDelegate().text()).not.toContain('UIWindow(');
    });

    it('does so before a background fetch is handed on, and answers a silent one itself', () => {
      expect(method('performFetchWithCompletionHandler')).toMatch(
        /startReactHost\(\)[^]*asyncAfter[^]*answer\(\.failed\)[^]*super\.application\(.*: answer\)/,
      );
    });

    it('does so on the notification that a wake from Health posts', () => {
      const [, posted] = /post\(name: (Notification\.Name\("\w+"\))/.exec(textOf(ownSwiftFiles))!;
      const [beforeSubscribers] = method('didFinishLaunchingWithOptions')!.split('super.');
      expect(beforeSubscribers).toContain('#selector(startReactHost)');
      expect(beforeSubscribers).toContain(`name: ${posted}`);
    });
  });

  it("opens from the widget's link", () => {
    const scheme = /widgetURL\(URL\(string: "(\w+):/.exec(
      textOf(ios.targets.AdvisorWidget.sources),
    );
    expect(ios.targets.HRAdvisor.info.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(scheme![1]);
  });

  it('ships a privacy manifest with no tracking and no health data', () => {
    const manifest = ios.readPlist('HRAdvisor/PrivacyInfo.xcprivacy');
    const collected = JSON.stringify(manifest.NSPrivacyCollectedDataTypes);

    expect(ios.targets.HRAdvisor.resources).toContain('HRAdvisor/PrivacyInfo.xcprivacy');
    expect(manifest.NSPrivacyTracking).toBe(false);
    expect(JSON.stringify(manifest.NSPrivacyAccessedAPITypes)).toContain('UserDefaults');
    expect(collected).not.toMatch(/Health|Fitness/);
    expect(collected.includes('CrashData')).toBe(firebase);
  });

  it('links the module and HealthKit, on an iOS that the module supports', () => {
    const linked = ios.expoModules.find((module: any) => module.packageName === 'companion');
    const { podName, podspecDir } = linked.pods[0];
    const version = JSON.parse(ios.text('Podfile.properties.json'))['ios.deploymentTarget'];

    expect(JSON.stringify(linked.modules)).toContain('CompanionModule');
    expect(linked.appDelegateSubscribers).toEqual(['HealthWakeSubscriber']);
    expect(textOf([join(podspecDir, `${podName}.podspec`)])).toContain(`ios: '${version}'`);
    expect(undeclared(swiftFiles(podspecDir))).toEqual([]);
    expect(ios.nativePackages).toContain('react-native-health');
  });

  it(firebase ? 'sets Firebase up' : 'leaves Firebase out', () => {
    const setUp = {
      appPod: ios.nativePackages.includes('@react-native-firebase/app'),
      crashlyticsPod: ios.nativePackages.includes('@react-native-firebase/crashlytics'),
      configured: ios.text('HRAdvisor/AppDelegate.swift').includes('FirebaseApp.configure()'),
      bundled: ios.targets.HRAdvisor.resources.includes('HRAdvisor/GoogleService-Info.plist'),
      copiedForSymbols: ios.has('GoogleService-Info.plist'),
      dynamic: JSON.parse(ios.text('Podfile.properties.json'))['ios.useFrameworks'] === 'dynamic',
    };
    expect(setUp).toEqual(Object.fromEntries(Object.keys(setUp).map((key) => [key, firebase])));
  });
});

it('starts Firebase with collection off', () => {
  expect(JSON.parse(textOf([join(ROOT, 'firebase.json')]))['react-native']).toMatchObject({
    app_data_collection_default_enabled: false,
    crashlytics_auto_collection_enabled: false,
    crashlytics_is_error_generation_on_js_crash_enabled: false,
  });
});
