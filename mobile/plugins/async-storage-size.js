const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

/** Android's default of 6 MB holds about 3,000 documents. This is a ceiling: no space is set aside. */
const SIZE_IN_MB = "512";

module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradle.modResults,
      "AsyncStorage_db_size_in_MB",
      SIZE_IN_MB,
    );
    return gradle;
  });
