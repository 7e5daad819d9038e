const { withAppBuildGradle } = require('expo/config-plugins');

const APPLY_STATEMENT = "apply from: '../../plugins/releaseSigning.gradle'";

/** The statement goes last in `android/app/build.gradle`, so that it overrides the template's signing config. */
module.exports = function withAndroidReleaseSigning(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    const { modResults } = gradleConfig;
    if (!modResults.contents.includes(APPLY_STATEMENT)) modResults.contents += `\n${APPLY_STATEMENT}\n`;
    return gradleConfig;
  });
};
