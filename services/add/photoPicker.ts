import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker"
import { Platform } from "react-native"
import { MAX_SHARE_PHOTOS } from "@/config/limits"
import type { PickedPhoto } from "./addFromApp"

/** The system's picker, which needs no access to the photo library. Empty when cancelled. */
export async function pickPhotos(): Promise<PickedPhoto[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: true,
    orderedSelection: true,
    // Android throws on a limit above its picker's own, which differs by device.
    selectionLimit: Platform.OS === "ios" ? MAX_SHARE_PHOTOS : 0,
    // Intake scales and converts, so the picker need not.
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  })
  return (assets ?? []).map(({ uri, fileSize, type }) => ({
    uri,
    bytes: fileSize ?? 0,
    isVideo: type === "video",
  }))
}
