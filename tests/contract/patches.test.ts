/** Native code that no test here can run. These fail if an upgrade leaves a patch behind. */
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT } from './swift';

const installed = (path: string) => readFileSync(join(ROOT, 'node_modules', path), 'utf8');

describe('react-native-health', () => {
  const folder = 'react-native-health/RCTAppleHealthKit';
  const files = readdirSync(join(ROOT, 'node_modules', folder));
  const source = (name: string) => installed(`${folder}/${name}`);

  it('compiles no Clinical Records code', () => {
    expect(files).toContain('RCTAppleHealthKit.m');
    expect(files.filter((name) => /clinical|fhir/i.test(source(name)))).toEqual([]);
  });

  it('shares one date formatter', () => {
    const utils = source('RCTAppleHealthKit+Utils.m');
    expect(utils.match(/\[NSDateFormatter new\]/g)).toHaveLength(1);
    expect(utils).toContain('static NSDateFormatter *formatter;');
  });

  it("passes on a sleep sample's time zone", () => {
    expect(source('RCTAppleHealthKit+Queries.m')).toMatch(/@"timeZone" : .*HKMetadataKeyTimeZone/);
  });

  it("leaves out a workout's splits", () => {
    expect(source('RCTAppleHealthKit+Utils.m')).toMatch(
      /== HKWorkoutEventTypeSegment.*\{\s+continue;/,
    );
  });

  it('keeps a workout that names no device', () => {
    expect(source('RCTAppleHealthKit+Queries.m')).not.toContain(
      '[[sample sourceRevision] productType];',
    );
  });
});

it("switching reports off also switches off Firebase's own setting", () => {
  const source = installed(
    '@react-native-firebase/crashlytics/ios/RNFBCrashlytics/RNFBCrashlyticsModule.mm',
  );
  const [method] = /- \(void\)setCrashlyticsCollectionEnabled:[^]*?\n}/.exec(source)!;
  expect(method).toMatch(
    /if \(!enabled\) {\s+\[\[FIRCrashlytics crashlytics\] setCrashlyticsCollectionEnabled:NO\]/,
  );
});
