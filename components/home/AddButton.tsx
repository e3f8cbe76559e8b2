import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"
import { useLook, type Painted } from "@/theme/look"
import { radius, spacing } from "@/theme/measures"
import { IconButton } from "../IconButton"
import { useBottomClearance } from "../Screen"

export const ADD_BUTTON_SIZE = 56

export function AddButton({ onPress }: { onPress(): void }): ReactElement {
  const { t } = useTranslation()
  const { paint } = useLook()
  const bottom = useBottomClearance() + spacing.sm
  return (
    <IconButton
      icon="add"
      size={30}
      ink="onAccent"
      label={t("home.add")}
      onPress={onPress}
      style={[paint($floating), { bottom }]}
    />
  )
}

const $floating: Painted<ViewStyle> = (colors) => ({
  position: "absolute",
  right: spacing.lg,
  width: ADD_BUTTON_SIZE,
  height: ADD_BUTTON_SIZE,
  borderRadius: radius.round,
  backgroundColor: colors.accent,
  boxShadow: `0 6px 14px ${colors.shadow}`,
})
