import { withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

/** Hermes keeps its debug information in the bytecode unless the build names a source map. */
export const withoutDebugInfo: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const outsideTheApp = '"$(TARGET_TEMP_DIR)/main.jsbundle.map"';
    mod.modResults.addBuildProperty('SOURCEMAP_FILE', outsideTheApp, 'Release');
    return mod;
  });
