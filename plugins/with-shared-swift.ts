import { withXcodeProjectBeta } from '@bacons/apple-targets/build/with-bacons-xcode';
import type { ConfigPlugin } from 'expo/config-plugins';

// A pod cannot compile files outside its own folder, so what the phone also needs lives there.
const MODULE = 'modules/companion/ios/Shared';
const COMMON = 'targets/common';

const WATCH = ['AdvisorWatch'];
const WIDGETS = ['AdvisorWidget', 'AdvisorComplication'];
const ALL = [...WATCH, ...WIDGETS];

const MEMBERSHIP: Record<string, string[]> = {
  [`${MODULE}/Snapshot.swift`]: ALL,
  [`${MODULE}/SnapshotStore.swift`]: ALL,
  [`${MODULE}/WatchWorkoutPlan.swift`]: WATCH,
  [`${COMMON}/SnapshotForms.swift`]: ALL,
  [`${COMMON}/Palette.swift`]: ALL,
  [`${COMMON}/RecoveryRing.swift`]: ALL,
  [`${COMMON}/VerdictViews.swift`]: ALL,
  [`${COMMON}/AccessoryView.swift`]: WIDGETS,
  [`${COMMON}/SnapshotProvider.swift`]: WIDGETS,
};

/**
 * Compiles each shared Swift file into the targets that use it, and names the app group for their
 * Info.plist. List it before `@bacons/apple-targets`, so that it runs once the targets exist.
 */
const withSharedSwift: ConfigPlugin<{ appGroup: string }> = (config, { appGroup }) =>
  withXcodeProjectBeta(config, (mod) => {
    const { targets, mainGroup } = mod.modResults.rootObject.props;
    const group = mainGroup.createGroup({ name: 'Shared Swift', sourceTree: '<group>' });
    const files = Object.entries(MEMBERSHIP).map(([path, members]) => ({
      fileRef: group.createFile({ path: `../${path}`, sourceTree: 'SOURCE_ROOT' }),
      members,
    }));

    for (const name of ALL) {
      const target = targets.find(({ props }) => props.name === name);
      if (!target || !('getSourcesBuildPhase' in target)) {
        throw new Error(`The Xcode project has no target named ${name}.`);
      }
      for (const { props } of target.props.buildConfigurationList.props.buildConfigurations) {
        Object.assign(props.buildSettings, { APP_GROUP: appGroup });
      }
      for (const { fileRef, members } of files) {
        if (members.includes(name)) target.getSourcesBuildPhase().createFile({ fileRef });
      }
    }
    return mod;
  });

export default withSharedSwift;
