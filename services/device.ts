import { randomUUID } from "expo-crypto"
import { receiveAddressShare } from "./add/addressShare"
import { readClipboard } from "./add/clipboard"
import { pickPhotos } from "./add/photoPicker"
import { discardPickedCopies } from "./add/pickedCopies"
import { deviceArchiver } from "./archive/deviceArchiver"
import { deviceBilling } from "./billing/deviceBilling"
import { connectToSqlite } from "./db/sqlite"
import { openDeviceFiles } from "./files/deviceFiles"
import { deviceCodec } from "./images/deviceCodec"
import { openLink } from "./items/openLink"
import { typingJournal } from "./items/typingJournal"
import { deviceOcr } from "./ocr/deviceOcr"
import { pageFetch } from "./preview/pageFetch"
import { deviceNotifier } from "./review/deviceNotifier"

/** Everything that differs by platform. The bundler takes an adapter's `.web.ts` for the browser. */
export const device = {
  connectToSqlite,
  openFiles: openDeviceFiles,
  codec: deviceCodec,
  fetch: pageFetch,
  billing: deviceBilling,
  ocrEngine: deviceOcr,
  notifier: deviceNotifier,
  archiver: deviceArchiver,
  receiveAddressShare,
  pickPhotos,
  discardPickedCopies,
  typingJournal,
  readClipboard,
  openLink,
  newId: (): string => randomUUID(),
  now: (): number => Date.now(),
}

export type Device = typeof device
