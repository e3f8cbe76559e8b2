import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker"
import { lightFormat } from "date-fns/lightFormat"
import { getCalendars } from "expo-localization"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Platform } from "react-native"
import { Row } from "../Row"

interface TimeRowProps {
  /** "HH:mm" */
  time: string
  onChange(time: string): void
}

/** The system's time picker: inline on iOS, a dialog on Android. */
export function TimeRow({ time, onChange }: TimeRowProps): ReactElement {
  const { t } = useTranslation()
  const [hour, minute] = time.split(":").map(Number)
  // Any day without a daylight saving change will do.
  const value = new Date(2024, 0, 15, hour, minute)
  const onValueChange = (_event: unknown, date: Date): void => onChange(lightFormat(date, "HH:mm"))
  const row = { icon: "time-outline", title: t("review.time") } as const

  if (Platform.OS === "ios") {
    const picker = (
      <DateTimePicker
        mode="time"
        display="compact"
        accessibilityLabel={row.title}
        value={value}
        onValueChange={onValueChange}
      />
    )
    return <Row {...row} trailing={picker} />
  }
  const is24Hour = getCalendars()[0].uses24hourClock ?? undefined
  return (
    <Row
      {...row}
      hint={t("review.clock", { date: value })}
      onPress={() => DateTimePickerAndroid.open({ mode: "time", is24Hour, value, onValueChange })}
    />
  )
}
