const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** Android stops AsyncStorage at 6 MB. A 50 MB import needs room for the old data and the new at once. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((entry) => entry.key !== KEY);
    mod.modResults = [...others, { type: "property", key: KEY, value: "256" }];
    return mod;
  });
