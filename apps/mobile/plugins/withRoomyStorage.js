const { withGradleProperties } = require("expo/config-plugins");

const CAP = { type: "property", key: "AsyncStorage_db_size_in_MB", value: "512" };

/** Android caps AsyncStorage at 6 MB, which a few thousand hands fill. */
module.exports = (config) =>
  withGradleProperties(config, (android) => ({
    ...android,
    modResults: [...android.modResults.filter(({ key }) => key !== CAP.key), CAP]
  }));
