import "./viewModules"
import "./archiveModules"
import { resetNotifications } from "./notifications"
import { resetSystem, system } from "./systemUi"
import { resetWeb } from "./web"
import {
  act,
  cleanup,
  configure,
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native/pure"
import { join, sep } from "node:path"
import { format } from "node:util"
import { DeviceEventEmitter, type AppStateStatus } from "react-native"
import { dependencies } from "@/package.json"
import { fakeStore, fakeStoreBilling } from "./fakeStoreBilling"
import { nativeModules } from "./nativeModules"
import { isAndroid, wipePhone } from "./phoneState"

// The whole app on the pretend phone, which is new in each test. Import this first.

nativeModules.StoreBilling = () => fakeStoreBilling
nativeModules.TextReader = () => ({ readText: async () => "Kyoto coffee guide" })

// Each launch loads the app's own modules anew, as a new process does. Packages load only once.
jest.requireActual("@/app/App")
const loaded = Object.keys(require.cache)
for (const name of Object.keys(dependencies)) {
  const isImportedWhole = !/^@(exodus|expo-google-fonts|expo\/vector)|^(date-fns|encoding)/.test(
    name,
  )
  if (isImportedWhole && loaded.some((path) => path.includes(join("node_modules", name, sep)))) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- the mock, where there is one
    const exported = require(name)
    jest.doMock(name, () => exported)
  }
}

// Real files and a real database finish when they like, which no act() scope can enclose.
globalThis.IS_REACT_ACT_ENVIRONMENT = false
configure({ asyncUtilTimeout: 15_000 })

const realNow = Date.now
let complaints: string[] = []

export function setClock(date: Date | number): void {
  const ahead = Number(date) - realNow()
  Date.now = () => realNow() + ahead
}

export function passDays(days: number): void {
  setClock(Date.now() + days * 24 * 60 * 60 * 1000)
}

export async function launch(): Promise<void> {
  await cleanup()
  system.isSplashShown = true
  await setAppState("active")
  let App
  jest.isolateModules(() => ({ App } = jest.requireActual("@/app/App")))
  await render(<App />)
  await waitFor(() => expect(system.isSplashShown).toBe(false))
}

export async function setAppState(state: AppStateStatus): Promise<void> {
  DeviceEventEmitter.emit("appStateDidChange", { app_state: state })
  // Not in act(), since the state can change while a tap's own scope is open.
  await new Promise((rendered) => setTimeout(rendered))
}

export async function whileAway(happen: () => unknown): Promise<void> {
  if (!isAndroid) await setAppState("inactive")
  await setAppState("background")
  await happen()
  await setAppState("active")
}

// An icon is a private-use character. Phones leave it out of a control's name; the query does not.
const ICONS = "[\\uE000-\\uF8FF\\s]*"

export function named(name: string | RegExp): RegExp {
  const pattern = typeof name === "string" ? `^${name}${ICONS}$` : name.source
  return new RegExp(pattern.replace(/^\^/, `^${ICONS}`))
}

export async function tap(name: string | RegExp, role = "button"): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name: named(name), disabled: false }))
}

async function chooseInDrawnSheet(action: string): Promise<void> {
  await screen.findByRole("button", { name: "Cancel" })
  // The sheet is drawn last, over any button of the same name.
  await fireEvent.press(screen.getAllByRole("button", { name: action }).at(-1))
}

export async function confirm(action: string): Promise<void> {
  if (isAndroid) return chooseInDrawnSheet(action)
  await waitFor(() => expect(system.actionSheet?.options).toContain(action))
  const { options, choose } = system.actionSheet
  system.actionSheet = null
  await act(async () => choose(options.indexOf(action)))
}

export async function see(text: string | RegExp): Promise<void> {
  await screen.findAllByText(text)
}

export async function seeNo(text: string | RegExp): Promise<void> {
  await waitFor(() => expect(screen.queryAllByText(text)).toHaveLength(0))
}

beforeEach(() => {
  for (const reset of [wipePhone, resetSystem, resetWeb, resetNotifications, fakeStore.reset])
    reset()
  jest.clearAllMocks()
  // A Wednesday.
  setClock(new Date(2026, 5, 10, 12))
  complaints = []
  for (const level of ["warn", "error"] as const) {
    jest.spyOn(console, level).mockImplementation((...parts) => complaints.push(format(...parts)))
  }
})

afterEach(async () => {
  await cleanup()
  Date.now = realNow
  expect(complaints).toEqual([])
})
