import type { ReactElement, ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { spacing } from "@/theme/measures"
import { Text } from "./Text"

export function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={$section}>
      <Text variant="smallLabel" ink="textDim" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  )
}

const $section: ViewStyle = { gap: spacing.xs }
