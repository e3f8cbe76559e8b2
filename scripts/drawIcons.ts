import sharp from "sharp"

const CREAM = "#FAF6F0"
const ROSE = "#BA7F79"

const RIBBON =
  "M372 232h280a56 56 0 0 1 56 56v478c0 24-27 38-47 24L512 684 363 790c-20 14-47 0-47-24V288a56 56 0 0 1 56-56z"
const HEART =
  "M512 566c-70-46-112-86-112-134 0-36 27-62 60-62 22 0 41 12 52 31 11-19 30-31 52-31 33 0 60 26 60 62 0 48-42 88-112 134z"

interface Drawing {
  file: string
  pixels: number
  scale: number
  ink: string
  ground?: string
}

// Android crops an adaptive icon to its middle two thirds, so those marks are smaller.
const DRAWINGS: Drawing[] = [
  { file: "icon", pixels: 1024, scale: 1.1, ink: CREAM, ground: ROSE },
  { file: "favicon", pixels: 48, scale: 1.3, ink: CREAM, ground: ROSE },
  { file: "adaptive-icon", pixels: 1024, scale: 0.78, ink: CREAM },
  { file: "notification-icon", pixels: 96, scale: 1.5, ink: "#FFFFFF" },
  { file: "splash", pixels: 512, scale: 1.1, ink: ROSE },
]

async function draw({ file, pixels, scale, ink, ground }: Drawing): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">
    <path d="${RIBBON}${HEART}" fill="${ink}" fill-rule="evenodd"
      transform="translate(512 512) scale(${scale}) translate(-512 -512)"/></svg>`
  const image = sharp(Buffer.from(svg)).resize(pixels, pixels)
  await (ground ? image.flatten({ background: ground }) : image).toFile(`assets/${file}.png`)
}

void Promise.all(DRAWINGS.map(draw))
