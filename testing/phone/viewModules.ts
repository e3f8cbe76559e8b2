import "@shopify/flash-list/jestSetup"
import "react-native-gesture-handler/jestSetup"
import { NativeModules } from "react-native"

// Packages that measure, animate or watch native views, each with the stand-in that it publishes.

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"))
jest.mock("react-native-reanimated", () => jest.requireActual("react-native-reanimated/mock"))
// Reanimated's stand-in still runs the native start-up, which has nothing to start here.
jest.mock("react-native-reanimated/src/initializers", () => ({ initializeReanimatedModule() {} }))
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
)
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
)

// The preset's own AppState never changes, so the real one runs on a native side of ours.
jest.mock("react-native/Libraries/AppState/AppState", () =>
  jest.requireActual("react-native/Libraries/AppState/AppState"),
)

Object.assign(NativeModules, {
  AppState: {
    getConstants: () => ({ initialAppState: "active" }),
    getCurrentAppState() {},
    addListener() {},
    removeListeners() {},
  },
  DeviceEventManager: { invokeDefaultBackPressHandler: jest.fn() },
})
