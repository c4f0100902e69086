// React Native's Jest environment, with a time zone that tests can change.
const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class extends ReactNativeEnvironment {
  constructor(config, context) {
    super(config, context);
    this.global.setTimeZone = (zone = config.projectConfig.testEnvironmentOptions.timeZone) => {
      process.env.TZ = zone;
    };
    this.global.setTimeZone();
  }
};
