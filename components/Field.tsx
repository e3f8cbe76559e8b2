import type { ReactElement } from "react"
import {
  Platform,
  TextInput,
  View,
  type TextInputProps,
  type TextStyle,
  type ViewStyle,
} from "react-native"
import { useLook, type Painted } from "@/theme/look"
import { radius, spacing } from "@/theme/measures"
import { typeStyles } from "@/theme/typography"
import { Text } from "./Text"

export interface FieldProps extends TextInputProps {
  label: string
  error?: string | null
}

export function Field({ label, error, style, ...input }: FieldProps): ReactElement {
  const { colors, paint } = useLook()
  return (
    <View style={$field}>
      <Text variant="smallLabel" ink="textDim" aria-hidden>
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textDim}
        selectionColor={colors.rose}
        // The page scrolls instead, which keeps the caret above the keyboard.
        scrollEnabled={false}
        style={[typeStyles.body.style, paint($input), $growing, !!error && paint($wrong), style]}
        {...input}
      />
      {!!error && (
        <Text variant="small" ink="error" role="alert">
          {error}
        </Text>
      )}
    </View>
  )
}

const $field: ViewStyle = { gap: spacing.xs }

const $input: Painted<TextStyle> = (colors) => ({
  minHeight: 50,
  paddingHorizontal: spacing.md,
  paddingTop: spacing.sm,
  paddingBottom: spacing.sm,
  borderWidth: 1,
  borderColor: colors.edge,
  borderRadius: radius.control,
  backgroundColor: colors.card,
  color: colors.text,
  textAlignVertical: "top",
})

// A phone's field grows with its text by itself.
const $growing: object | undefined = Platform.select({ web: { fieldSizing: "content" } })

const $wrong: Painted<TextStyle> = (colors) => ({ borderColor: colors.error })
