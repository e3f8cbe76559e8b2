import { nativeModules } from "./nativeModules"
import { removePhone } from "./phoneState"

// Every Expo package reaches its native side through these two functions. The rest stays real.
const core = jest.requireMock("expo-modules-core")
const made = new Map<string, unknown>()

for (const lookUp of ["requireNativeModule", "requireOptionalNativeModule"]) {
  const presetMock = core[lookUp]
  core[lookUp] = (name: string) => {
    const make = nativeModules[name]
    if (make && !made.has(name)) made.set(name, make())
    return made.get(name) ?? presetMock(name)
  }
}
jest.doMock("expo-modules-core", () => core)

afterAll(removePhone)
