export const lightColors = {
  page: "#FAF6F0",
  card: "#FFFFFF",
  line: "#EFE6D9",
  /** Edges that mark a control, at 3:1. */
  edge: "#9E8F7F",
  text: "#2D2925",
  textDim: "#6B5E50",
  /** For icons and fills only: it is too pale for text. */
  rose: "#BA7F79",
  accent: "#8F5A55",
  onAccent: "#FFFFFF",
  accentWash: "#F7ECEA",
  done: "#3F6B4A",
  doneWash: "#E6F0E4",
  error: "#C03403",
  errorWash: "#FCEEE9",
  scrim: "rgba(25, 16, 21, 0.5)",
  shadow: "rgba(45, 41, 37, 0.14)",
  /** Grounds for cards that have no picture. */
  covers: ["#EFDAD8", "#DCDDE9", "#E2E8D5", "#F3E3C7"],
}

export type Colors = typeof lightColors

export const darkColors: Colors = {
  page: "#191015",
  card: "#261C21",
  line: "#3C3836",
  edge: "#7C736E",
  text: "#F4F2F1",
  textDim: "#B6ACA6",
  rose: "#DBB8B4",
  accent: "#EDDAD8",
  onAccent: "#191015",
  accentWash: "#3A292D",
  done: "#B3D9B8",
  doneWash: "#243528",
  error: "#FFA58A",
  errorWash: "#3D1D16",
  scrim: "rgba(0, 0, 0, 0.6)",
  shadow: "rgba(0, 0, 0, 0.5)",
  covers: ["#523739", "#363A55", "#37422F", "#50412A"],
}
