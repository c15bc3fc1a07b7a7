// What a phone's native side would provide.
jest.mock("react-native-worklets", () => ({
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));
jest.mock("react-native-safe-area-context", () => {
  const { width, height, insets } = require("./layout/devices").USUAL;
  return {
    ...jest.requireActual("react-native-safe-area-context"),
    initialWindowMetrics: { insets, frame: { x: 0, y: 0, width, height } },
  };
});
jest.mock("react-native-keyboard-controller", () => require("./standIns/keyboard").library);
jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));

// Under Jest, Reanimated ignores keyframes and transitions. This hands them to its phone code, which throws on a bad one.
jest.mock("react-native-reanimated/lib/module/css/native/proxy");
jest.mock("react-native-reanimated/lib/module/css/component/AnimatedComponent.js", () => {
  const actual = jest.requireActual("react-native-reanimated/lib/module/css/component/AnimatedComponent.js");
  const { CSSManager } = require("react-native-reanimated/lib/module/css/native/managers");
  let lastTag = 0;
  return class extends actual.default {
    componentDidMount() {
      super.componentDidMount();
      this._CSSManager = new CSSManager({ viewTag: ++lastTag });
      this._CSSManager.update(this._cssStyle, this.props);
    }
  };
});

// Views cannot be measured here, so the list is told the size of a tall screen and of its rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const width = require("./layout/nativeViews").LIST_WIDTH;
  const sized = (height) => () => ({ x: 0, y: 0, width, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(1200),
    measureFirstChildLayout: sized(1200),
    measureItemLayout: sized(60),
  };
});

// A warning from React or a library fails the test.
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  for (const level of ["warn", "error"]) jest.spyOn(console, level).mockImplementation(() => undefined);
});

// @gorhom/bottom-sheet gives Reanimated dependency lists, which a development build remarks on.
const SHEET_NOTE = "Dependencies should only be used on the web";

afterEach(() => {
  const { warn, error } = console;
  const messages = [...warn.mock.calls, ...error.mock.calls].map((parts) => parts.join(" "));
  expect(messages.filter((message) => !message.includes(SHEET_NOTE))).toEqual([]);
});

const { moveTo, takeLayoutFaults } = require("./layout/checkLayout");

beforeEach(() => moveTo(require("./layout/devices").USUAL));
afterEach(() => expect(takeLayoutFaults()).toEqual([]));
