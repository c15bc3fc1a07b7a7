const PHONE = { presets: ["babel-preset-expo"] };

// Only a phone needs each worklet's source as text. The preset takes no options for that plugin, so it is added here.
const WEB = {
  presets: [["babel-preset-expo", { reanimated: false }]],
  plugins: [["react-native-worklets/plugin", { omitNativeOnlyData: true }]],
};

module.exports = (api) => (api.caller((caller) => caller?.platform === "web") ? WEB : PHONE);
