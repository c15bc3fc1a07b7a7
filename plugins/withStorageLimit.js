const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";

/** Android stops AsyncStorage at 6 MB. A 250 MB import needs room for the old data, the new, and SQLite's slack. */
module.exports = (config) =>
  withGradleProperties(config, (mod) => {
    const others = mod.modResults.filter((entry) => entry.key !== KEY);
    mod.modResults = [...others, { type: "property", key: KEY, value: "1024" }];
    return mod;
  });
