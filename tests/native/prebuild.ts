import { execFileSync } from 'node:child_process';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

import { ROOT, swiftFiles } from '../contract/swift';

export const BUNDLE_ID = 'org.example.runner';
export const TEAM_ID = 'ABCDE12345';

const INPUTS = [
  'app.config.ts',
  'assets',
  'firebase.json',
  'modules',
  'package.json',
  'plugins',
  'react-native.config.js',
  'src/theme.ts',
  'targets',
];

/** Generates the Xcode project in a temporary copy, and reads it back. */
export function prebuild({ firebase }: { firebase: boolean }) {
  const root = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'prebuild-')));
  const filter = (path: string) => basename(path) !== 'Assets.xcassets';
  for (const input of INPUTS) {
    fs.cpSync(join(ROOT, input), join(root, input), { recursive: true, filter });
  }
  fs.symlinkSync(join(ROOT, 'node_modules'), join(root, 'node_modules'));
  if (firebase) {
    const placeholder = plist.build({ BUNDLE_ID, PROJECT_ID: 'placeholder' });
    fs.writeFileSync(join(root, 'GoogleService-Info.plist'), placeholder);
  }

  const env = {
    ...process.env,
    CI: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    IOS_BUNDLE_ID: BUNDLE_ID,
    APPLE_TEAM_ID: TEAM_ID,
    GOOGLE_SERVICES_FILE: '',
  };
  const run = (script: string, ...args: string[]) =>
    execFileSync(process.execPath, [require.resolve(script), ...args], {
      cwd: root,
      env,
      encoding: 'utf8',
      stdio: 'pipe',
    });
  const autolinking = (command: string, platform: string) =>
    JSON.parse(run('expo/bin/autolinking', command, '--json', '--platform', platform));

  run('expo/bin/cli', 'prebuild', '-p', 'ios', '--no-install');

  const path = (name: string) => join(root, 'ios', name);
  const text = (name: string) => fs.readFileSync(path(name), 'utf8');
  const readPlist = (name: string) => plist.parse(text(name));
  const project = XcodeProject.open(path('HRAdvisor.xcodeproj/project.pbxproj'));

  const describeTarget = ({ props }: any) => {
    const filesOf = (isa: string) =>
      props.buildPhases
        .filter((phase: any) => phase.props.isa === isa)
        .flatMap((phase: any) => phase.props.files)
        .map((file: any) => file.props.fileRef.props.path as string);
    const configurations = props.buildConfigurationList.props.buildConfigurations.map(
      (configuration: any) => configuration.props.buildSettings,
    );
    const folders: string[] = (props.fileSystemSynchronizedGroups ?? []).map((group: any) =>
      join(root, 'targets', group.props.path),
    );
    return {
      configurations,
      folders,
      embeds: filesOf('PBXCopyFilesBuildPhase').sort(),
      resources: filesOf('PBXResourcesBuildPhase'),
      sources: [...filesOf('PBXSourcesBuildPhase').map(path), ...folders.flatMap(swiftFiles)],
      entitlements: readPlist(configurations[0].CODE_SIGN_ENTITLEMENTS),
      info: readPlist(configurations[0].INFOPLIST_FILE),
    };
  };

  return {
    targets: Object.fromEntries(
      project.rootObject.props.targets.map((target) => [target.props.name, describeTarget(target)]),
    ),
    expoModules: autolinking('resolve', 'apple').modules,
    nativePackages: Object.keys(autolinking('react-native-config', 'ios').dependencies),
    has: (name: string) => fs.existsSync(path(name)),
    text,
    readPlist,
    remove: () => fs.rmSync(root, { recursive: true }),
  };
}
