import { Children, Fragment, type ReactElement, type ReactNode } from "react"
import { View, type ViewStyle } from "react-native"
import { useLook, type Painted } from "@/theme/look"
import { radius, spacing } from "@/theme/measures"
import { Card } from "./Card"
import { Icon, type IconName } from "./Icon"
import { Tappable, type TappableProps } from "./Tappable"
import { Text } from "./Text"

export interface RowProps extends TappableProps {
  icon: IconName
  title: string
  hint?: string
  /** Takes the place of the chevron. */
  trailing?: ReactNode
}

/** Without `onPress` it only informs. */
export function Row({ icon, title, hint, trailing, ...control }: RowProps): ReactElement {
  const { paint } = useLook()
  const content = (
    <>
      <View style={paint($well)}>
        <Icon name={icon} />
      </View>
      <View style={$words}>
        <Text variant="label">{title}</Text>
        {hint && (
          <Text variant="small" ink="textDim">
            {hint}
          </Text>
        )}
      </View>
      {trailing ?? (control.onPress && <Icon name="chevron-forward" size={20} ink="textDim" />)}
    </>
  )
  if (!control.onPress) return <View style={$row}>{content}</View>
  return (
    <Tappable style={$row} {...control}>
      {content}
    </Tappable>
  )
}

export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const { paint } = useLook()
  return (
    <Card>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={(row as ReactElement).key}>
          {index > 0 && <View style={paint($divider)} />}
          {row}
        </Fragment>
      ))}
    </Card>
  )
}

const $row: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  gap: spacing.sm,
  minHeight: 68,
  paddingHorizontal: spacing.md,
  paddingVertical: spacing.sm,
}

const $well: Painted<ViewStyle> = (colors) => ({
  width: 44,
  height: 44,
  alignItems: "center",
  justifyContent: "center",
  borderRadius: radius.round,
  backgroundColor: colors.page,
})

const $words: ViewStyle = { flex: 1, gap: spacing.xxxs }

const $divider: Painted<ViewStyle> = (colors) => ({ height: 1, backgroundColor: colors.line })
