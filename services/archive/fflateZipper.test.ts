import { strToU8, zipSync } from "fflate"
import { librariesFor } from "@/testing/sampleArchive"
import { fflateZipper } from "./fflateZipper"
import { zipperContract } from "./zipper.contract"

const open = librariesFor(afterEach)
const openFiles = async () => (await open()).library.files

zipperContract(fflateZipper, openFiles)

test("reads past the 65,535 entries of a plain zip", async () => {
  const files = await openFiles()
  const names = Array.from({ length: 66_000 }, (_, index) => `${index}.jpg`)
  const contents = Object.fromEntries(names.map((name) => [name, strToU8(name)]))
  await files.write("many.zip", zipSync(contents, { level: 0 }))

  expect(await fflateZipper.list(files, "many.zip")).toHaveLength(66_000)
  await fflateZipper.unzip(files, "many.zip", ["65999.jpg"], "out", () => {})
  expect(await files.readText("out/65999.jpg")).toBe("65999.jpg")
})
