const END_RECORD = 0x06054b50
const ZIP64_LOCATOR = 0x07064b50

/** The CRC-32 that a zip's index gives for each entry, in order. fflate neither checks nor tells. */
export function* checksumsOf(zip: Uint8Array): Generator<number, never> {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.byteLength)
  const u16 = (at: number): number => view.getUint16(at, true)
  const u32 = (at: number): number => view.getUint32(at, true)
  const u64 = (at: number): number => u32(at) + u32(at + 4) * 2 ** 32

  let end = zip.length - 22
  while (u32(end) !== END_RECORD) end--
  let header = u32(end - 20) === ZIP64_LOCATOR ? u64(u64(end - 12) + 48) : u32(end + 16)
  for (;;) {
    yield u32(header + 16)
    header += 46 + u16(header + 28) + u16(header + 30) + u16(header + 32)
  }
}
