import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** Asked for a source map, Hermes writes its debug information there and not into the app. */
const withSourceMap: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const file = '"$(TARGET_TEMP_DIR)/main.jsbundle.map"';
    mod.modResults.addBuildProperty('SOURCEMAP_FILE', file, 'Release');
    return mod;
  });

export default withSourceMap;
