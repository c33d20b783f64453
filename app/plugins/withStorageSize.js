const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

// Android caps AsyncStorage at 6 MB by default, which years of plans and expenses outgrow.
module.exports = (config) =>
  withGradleProperties(config, (gradle) => ({
    ...gradle,
    modResults: [
      ...gradle.modResults.filter((entry) => entry.key !== KEY),
      { type: 'property', key: KEY, value: '200' },
    ],
  }));
