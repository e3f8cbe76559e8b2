import { getStringAsync, getUrlAsync } from "expo-clipboard"
import { Platform } from "react-native"

export async function readClipboard(): Promise<string> {
  const text = await getStringAsync()
  // "Copy link" on iOS may leave a URL and no text.
  return text || (Platform.OS === "ios" ? ((await getUrlAsync()) ?? "") : "")
}
