import { useRef, type ComponentRef, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { TextInput, View, type TextStyle, type ViewStyle } from "react-native"
import { useLook, type Painted } from "@/theme/look"
import { radius, spacing, TAP_SIZE } from "@/theme/measures"
import { typeStyles } from "@/theme/typography"
import { Icon } from "../Icon"
import { IconButton } from "../IconButton"

interface SearchFieldProps {
  hasText: boolean
  onChange(query: string): void
}

/** Uncontrolled: writing a value back into it would end an IME's composition. */
export function SearchField({ hasText, onChange }: SearchFieldProps): ReactElement {
  const { t } = useTranslation()
  const { colors, paint } = useLook()
  const input = useRef<ComponentRef<typeof TextInput>>(null)

  function clear(): void {
    input.current?.clear()
    input.current?.focus()
    onChange("")
  }

  return (
    <View style={$box}>
      <TextInput
        ref={input}
        aria-label={t("search.field")}
        placeholder={t("search.field")}
        placeholderTextColor={colors.textDim}
        selectionColor={colors.rose}
        autoFocus
        autoCapitalize="none"
        returnKeyType="search"
        onChangeText={onChange}
        style={[typeStyles.body.style, paint($input)]}
      />
      <View style={$lens}>
        <Icon name="search-outline" size={20} ink="textDim" />
      </View>
      {hasText && (
        <IconButton
          icon="close-circle"
          ink="textDim"
          label={t("search.clear")}
          onPress={clear}
          style={$clear}
        />
      )}
    </View>
  )
}

const $box: ViewStyle = { justifyContent: "center" }

const $input: Painted<TextStyle> = (colors) => ({
  minHeight: 50,
  paddingHorizontal: TAP_SIZE,
  paddingVertical: spacing.xs,
  borderWidth: 1,
  borderColor: colors.edge,
  borderRadius: radius.control,
  backgroundColor: colors.card,
  color: colors.text,
})

const $lens: ViewStyle = { position: "absolute", left: spacing.sm, pointerEvents: "none" }

const $clear: ViewStyle = { position: "absolute", right: 0 }
