const ZonedEnvironment = require('./zonedEnvironment');

/** Resolves packages as React Native's own environment does. */
module.exports = class PhoneEnvironment extends ZonedEnvironment {
  customExportConditions = ['require', 'react-native'];
};
