const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = { type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '200' };

/** Raises Android's 6 MB limit on AsyncStorage, which a large company's saved machines would exceed. */
module.exports = (config) =>
  withGradleProperties(config, (modConfig) => ({
    ...modConfig,
    modResults: [...modConfig.modResults.filter((item) => item.key !== PROPERTY.key), PROPERTY],
  }));
