import type { OcrEngine } from "./ocrEngine"

/** The first two are in `fixtures/`. */
export type Sample = "kyoto-light" | "kyoto-dark" | "blank" | "broken" | "missing"

export function describeOcrEngine(engine: OcrEngine, uriOf: (sample: Sample) => string) {
  test.each(["kyoto-light", "kyoto-dark"])("reads English and Japanese in %s", async (sample) => {
    const text = await engine.read(uriOf(sample))
    expect(text).toContain("Kyoto")
    expect(text).toContain("京都のカフェ")
  })

  test("a picture without text is no failure", async () => {
    expect((await engine.read(uriOf("blank"))).trim()).toBe("")
  })

  test.each(["broken", "missing"])("a %s file fails, and the next is read", async (sample) => {
    await expect(engine.read(uriOf(sample))).rejects.toBeDefined()
    expect(await engine.read(uriOf("kyoto-light"))).toContain("Kyoto")
  })
}
