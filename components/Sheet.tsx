import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { Modal, Pressable, ScrollView, View, type TextStyle, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useLook, type Painted } from "@/theme/look"
import { MAX_PAGE_WIDTH, spacing } from "@/theme/measures"
import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface SheetProps {
  title: string
  onClose(): void
  children: ReactNode
}

export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation()
  const { paint } = useLook()
  const { bottom } = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={paint($scrim)} />
      <View style={paint($sheet)} onAccessibilityEscape={onClose}>
        <View style={$bar}>
          <Text variant="subheading" role="heading" style={$title}>
            {title}
          </Text>
          <IconButton icon="close" label={t("common.close")} onPress={onClose} />
        </View>
        <ScrollView contentContainerStyle={[$content, { paddingBottom: bottom + spacing.lg }]}>
          {children}
        </ScrollView>
      </View>
    </Modal>
  )
}

const $scrim: Painted<ViewStyle> = (colors) => ({
  position: "absolute",
  inset: 0,
  backgroundColor: colors.scrim,
})

const $sheet: Painted<ViewStyle> = (colors) => ({
  width: "100%",
  maxWidth: MAX_PAGE_WIDTH,
  maxHeight: "88%",
  marginTop: "auto",
  alignSelf: "center",
  borderTopLeftRadius: spacing.lg,
  borderTopRightRadius: spacing.lg,
  backgroundColor: colors.page,
})

const $bar: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  padding: spacing.sm,
  paddingStart: spacing.lg,
}

const $title: TextStyle = { flex: 1 }

const $content: ViewStyle = { gap: spacing.md, paddingHorizontal: spacing.lg }
