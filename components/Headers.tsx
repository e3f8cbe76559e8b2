import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View, type TextStyle, type ViewStyle } from "react-native"
import { useRoutes } from "@/hooks/routes"
import { spacing } from "@/theme/measures"
import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface TitledProps {
  title: string
  /** Actions at the far end. */
  children?: ReactNode
}

export function TabHeading({ title }: { title: string }): ReactElement {
  return (
    <Text variant="heading" role="heading" style={$heading}>
      {title}
    </Text>
  )
}

export function BackHeader({ title, children }: TitledProps): ReactElement {
  const { t } = useTranslation()
  const routes = useRoutes()
  return (
    <View style={$bar}>
      <IconButton
        icon="chevron-back"
        size={26}
        label={t("common.back")}
        onPress={() => routes.goBack()}
      />
      <Text variant="subheading" role="heading" style={$title}>
        {title}
      </Text>
      {children}
    </View>
  )
}

const $heading: TextStyle = { paddingTop: spacing.lg }

const $bar: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  paddingVertical: spacing.xs,
  paddingStart: spacing.xs,
  paddingEnd: spacing.md,
}

const $title: TextStyle = { flex: 1 }
