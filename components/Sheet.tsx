import type { ReactElement, ReactNode } from "react"
import { Modal, Pressable, ScrollView, View, type ViewStyle } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useLook, type Painted } from "@/theme/look"
import { MAX_PAGE_WIDTH, spacing } from "@/theme/measures"

interface SheetProps {
  /** Names it for screen readers. */
  label: string
  onClose(): void
  isHidden?: boolean
  /** Once it has faded out after `isHidden`, on iOS. */
  onHidden?(): void
  children: ReactNode
}

export function Sheet({ label, onClose, isHidden, onHidden, children }: SheetProps): ReactElement {
  const { paint } = useLook()
  const { bottom } = useSafeAreaInsets()
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={label}
      visible={!isHidden}
      onDismiss={onHidden}
      onRequestClose={onClose}
    >
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={paint($scrim)} />
      <View style={paint($sheet)} onAccessibilityEscape={onClose}>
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

const $content: ViewStyle = {
  gap: spacing.sm,
  paddingTop: spacing.md,
  paddingHorizontal: spacing.lg,
}
