import {
  confirm,
  launch,
  named,
  passDays,
  see,
  seeNo,
  setAppState,
  tap,
  whileAway,
} from "@/testing/phone/appOnPhone"
import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native/pure"
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from "node:fs"
import { dirname, join } from "node:path"
import { DatabaseSync } from "node:sqlite"
import { DeviceEventEmitter, Linking, NativeModules } from "react-native"
import { ja } from "@/i18n/ja"
import { fakeStore } from "@/testing/phone/fakeStoreBilling"
import { notifications, tapNotification } from "@/testing/phone/notifications"
import { isAndroid, phone, phoneFolders } from "@/testing/phone/phoneState"
import { envelopesInInbox, receive } from "@/testing/phone/receiver"
import { system } from "@/testing/phone/systemUi"
import { serve, web } from "@/testing/phone/web"
import { drawPhoto } from "@/testing/photos"

const MUG = "https://shop.example/mug"
const EMPTY_HOME = /^Nothing saved yet/

function shareMug() {
  serve(MUG, "<title>Blue mug</title>")
  return receive({ urls: [MUG] })
}

const seeHome = () => screen.findByRole("tab", { name: "Home", selected: true })
const type = async (field, text) => userEvent.paste(await screen.findByLabelText(field), text)

describe("shares", () => {
  test("a link is on Home with its fetched title, at launch and on return", async () => {
    shareMug()
    await launch()
    await see("Blue mug")

    serve("https://cafe.example/", "<title>京都のカフェ</title>")
    await whileAway(() => receive({ texts: ["Look https://cafe.example/"] }))
    await see("京都のカフェ")
    expect(web.requested).toEqual([MUG, "https://cafe.example/"])
    expect(envelopesInInbox()).toEqual([])
  })

  test("photos become one save, at launch and on return", async () => {
    const photo = await drawPhoto()
    receive({ photos: [photo, photo] })
    await launch()
    await see(/^2 photos/)

    await whileAway(() => receive({ photos: [photo, photo, photo] }))
    await tap(/^3 photos/)
    await screen.findByRole("button", { name: "Picture 1 of 3" })
    expect(envelopesInInbox()).toEqual([])
    expect(phone.heldImages.size).toBe(0)
  })

  test("one made from a share sheet over the app itself is taken in", async () => {
    await launch()
    await setAppState(isAndroid ? "background" : "inactive")
    shareMug()
    await setAppState("active")
    await see("Blue mug")
  })

  test("a damaged one is reported, holds up no other, and can be discarded", async () => {
    writeFileSync(receive({ texts: ["lost"] }), '{"version": 1, "id')
    shareMug()
    await launch()
    await see("Blue mug")
    await see(/^1 share couldn't be read/)
    await tap("Settings", "tab")
    await see(/an export leaves them out/)
    await tap("Home", "tab")

    await tap("Discard")
    await confirm("Discard")
    await seeNo(/^1 share couldn't be read/)
  })
})

test("a save comes back four days later; Snooze is felt, can be undone, and lasts", async () => {
  shareMug()
  await launch()
  await see("Blue mug")
  await whileAway(() => passDays(4))
  await see("Saved 4 days ago")

  await tap(/^Snooze Blue mug/)
  await seeNo("Saved 4 days ago")
  expect(system.haptics).toEqual(["light"])
  await tap("Undo")
  await see("Saved 4 days ago")

  await tap(/^Snooze Blue mug/)
  await seeNo("Saved 4 days ago")
  passDays(29)
  await launch()
  await see("Blue mug")
  expect(screen.queryByTestId("see-again-card")).toBeNull()
  await whileAway(() => passDays(2))
  await see("Saved 1 month ago")
})

test("detail keeps what is typed and tagged, opens the link, and deletes", async () => {
  shareMug()
  await launch()
  await tap(/Blue mug/)
  await type("Title", "Mug for tea")
  await type("Memo", "大きいほう")
  await tap("Want to buy", "checkbox")
  await screen.findByRole("checkbox", { name: "Want to buy", checked: true })
  await tap("Open link")
  expect(Linking.openURL.mock.calls).toEqual([[MUG]])

  await launch()
  await tap(/Mug for tea/)
  await screen.findByDisplayValue("大きいほう")
  await screen.findByRole("checkbox", { name: "Want to buy", checked: true })
  await tap("Delete")
  await see(EMPTY_HOME)
})

describe("the Add sheet", () => {
  test("saves picked photos and removes the picker's copies", async () => {
    system.photos = [await drawPhoto({ fromCamera: true }), await drawPhoto()]
    // Android's picker is another app.
    if (isAndroid) system.whilePicking = () => whileAway(() => {})
    await launch()
    await tap("Add")
    const [sheet] = screen.container.queryAll(({ type }) => type === "Modal")
    const { onDismiss } = sheet.props
    await tap(/^Pick photos/)
    if (!isAndroid) {
      // iOS opens the picker only once the sheet has gone, which the preset's Modal never reports.
      expect(screen.queryByText("Pick photos")).toBeNull()
      await act(onDismiss)
    }
    await screen.findByRole("button", { name: "Picture 1 of 2" })
    const copies = join(phoneFolders.cache, "ImagePicker")
    expect(existsSync(copies) ? readdirSync(copies) : []).toEqual([])
  })

  test("says when the clipboard holds no link, and saves one that it does", async () => {
    serve(MUG, "<title>Blue mug</title>")
    system.clipboard.text = "milk, eggs"
    await launch()
    await tap("Add")
    await tap(/^Paste link/)
    await see(/^There's no link on the clipboard/)

    system.clipboard = isAndroid ? { text: MUG, url: null } : { text: "", url: MUG }
    await tap(/^Paste link/)
    await screen.findByDisplayValue("Blue mug")
  })
})

test("search ignores the kind of kana, and opens a result", async () => {
  receive({ texts: ["カフェ"] })
  receive({ texts: ["Umbrella"] })
  await launch()
  await tap("Search", "tab")
  await type("Search your saves", "すし")
  await see("No matches")
  await type("Search your saves", "かふぇ")
  await see(/^Matched in/)
  expect(screen.queryByText("Umbrella")).toBeNull()
  await tap(/カフェ/)
  await screen.findByDisplayValue("カフェ")
})

describe("the weekly review", () => {
  const HINT = /^Notifications for Saved are off/
  const scheduled = () => [...notifications.scheduled.values()]
  const seeToggle = (checked) =>
    screen.findByRole("switch", { name: named(/^Weekly reminder/), checked })

  async function turnOn() {
    shareMug()
    passDays(4)
    await launch()
    await see("Blue mug")
    await tap("Settings", "tab")
    await tap(/^Weekly reminder/, "switch")
  }

  async function setTime(hour, minute) {
    const timestamp = new Date(2024, 0, 15, hour, minute).getTime()
    system.pickedTime = timestamp
    if (isAndroid) return tap(/^Time/)
    await fireEvent(screen.getByLabelText("Time"), "change", { nativeEvent: { timestamp } })
  }

  async function expectSlot(weekday, hour, minute) {
    await waitFor(() =>
      expect(scheduled()).toEqual([
        {
          content: { body: "You have saves to look back on", sound: true },
          trigger: expect.objectContaining({ type: "weekly", weekday, hour, minute }),
        },
      ]),
    )
  }

  test("check 12: on at Sunday 10:00, one notification has the generic text and opens Home", async () => {
    await turnOn()
    await tap("Fri", "radio")
    await setTime(19, 30)
    await expectSlot(6, 19, 30)
    await tap("Sun", "radio")
    await setTime(10, 0)
    await expectSlot(1, 10, 0)
    expect(JSON.stringify(notifications.calls)).not.toMatch(/mug/i)

    await tap(/^Recently deleted/)
    await see(/^Nothing here/)
    await whileAway(() => act(async () => tapNotification([...notifications.scheduled.keys()][0])))
    await seeHome()
  })

  test("a refusal leaves it off, with a hint that leads to system settings", async () => {
    notifications.answer = "denied"
    await turnOn()
    await see(HINT)
    await seeToggle(false)
    expect(scheduled()).toEqual([])
    await tap("Open system settings")
    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })

  test("permission withdrawn later turns it off, with a hint that outlasts a restart", async () => {
    await turnOn()
    await seeToggle(true)
    await waitFor(() => expect(scheduled()).toHaveLength(1))
    await whileAway(() => (notifications.status = "denied"))
    await see(HINT)
    await seeToggle(false)
    expect(scheduled()).toEqual([])

    await launch()
    await tap("Settings", "tab")
    await see(HINT)
  })
})

test("buying Pro at the limit lets the waiting share in, and tags can then be moved", async () => {
  for (let count = 1; count <= 10; count++) receive({ texts: [`Note ${count}`] })
  passDays(1)
  receive({ texts: ["The eleventh"] })
  await launch()
  await see(/^1 share waiting/)
  await tap("Add")
  await confirm("Get Pro")
  await tap(`Buy for ${fakeStore.price}`)
  await see(/^You have Pro/)
  await tap("Back")
  await see("The eleventh")

  await tap("Settings", "tab")
  await tap(/^Tags/)
  await tap("Move Want to eat up")
  await screen.findByRole("button", { name: "Move Want to eat up", disabled: true })
})

describe("launch", () => {
  const databasePath = join(phoneFolders.documents, "SQLite", "saved.db")

  function writeNewer() {
    const database = new DatabaseSync(databasePath)
    database.exec("CREATE TABLE later (words TEXT); PRAGMA user_version = 999")
    database.close()
  }

  test.each([
    ["newer", "Saved needs an update", writeNewer],
    [
      "damaged",
      "Your saves couldn't be opened",
      () => writeFileSync(databasePath, "x".repeat(8192)),
    ],
  ])("a %s database is explained and left as it is", async (_, title, write) => {
    mkdirSync(dirname(databasePath))
    write()
    const before = readFileSync(databasePath)
    shareMug()
    await launch()
    await see(title)
    await tap("Try again")
    await see(title)
    expect(readFileSync(databasePath).equals(before)).toBe(true)
    expect(envelopesInInbox()).toHaveLength(1)
  })

  test("a Japanese phone gets Japanese, and a change of language is followed", async () => {
    system.languageTag = "ja-JP"
    shareMug()
    passDays(4)
    await launch()
    await see(ja.seeAgain.days_other.replace("{{count}}", "4"))
    await see(/2026年6月10日/)

    await whileAway(() => (system.languageTag = "en-GB"))
    await see("Saved 4 days ago")
  })
})

if (isAndroid) {
  const leaveApp = NativeModules.DeviceEventManager.invokeDefaultBackPressHandler

  // An open dialog takes the button before the app's activity does.
  async function pressBack() {
    const [dialog] = screen.container.queryAll(({ type }) => type === "Modal")
    await act(async () =>
      dialog ? dialog.props.onRequestClose() : DeviceEventEmitter.emit("hardwareBackPress"),
    )
  }

  test("Back closes the sheet, leaves detail, goes from a tab to Home, then leaves", async () => {
    shareMug()
    await launch()
    await tap("Add")
    await see("Paste link")
    await pressBack()
    await seeNo("Paste link")

    await tap(/Blue mug/)
    await see("Open link")
    await pressBack()
    await seeHome()

    await tap("Search", "tab")
    await tap("Settings", "tab")
    await pressBack()
    await seeHome()
    expect(leaveApp).not.toHaveBeenCalled()

    await pressBack()
    expect(leaveApp).toHaveBeenCalledTimes(1)
  })
}
