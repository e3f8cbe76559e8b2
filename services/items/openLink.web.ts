/** In a new tab: expo-linking would replace the preview with the page. */
export async function openLink(url: string): Promise<void> {
  window.open(url, "_blank", "noopener,noreferrer")
}
