import { getStringAsync, getUrlAsync, hasStringAsync } from "expo-clipboard"
import { Platform } from "react-native"

export async function readClipboard(): Promise<string> {
  // "Copy link" on iOS may leave a URL and no text. Each read there asks the user, so make only one.
  if (Platform.OS === "ios" && !(await hasStringAsync())) return (await getUrlAsync()) ?? ""
  return getStringAsync()
}
