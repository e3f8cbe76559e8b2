import { openSettings } from "expo-linking"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { ViewStyle } from "react-native"
import type { Settings } from "@/domain/settings"
import { useRunningApp } from "@/hooks/useRunningApp"
import { useSingleRun } from "@/hooks/useSingleRun"
import { setReviewBlocked, useReviewHintStore } from "@/stores/reviewHintStore"
import { attempt } from "@/stores/toastStore"
import { spacing } from "@/theme/measures"
import { Button } from "../Button"
import { Chip, ChipWrap } from "../Chip"
import { Notice } from "../Notice"
import { Row, RowGroup } from "../Row"
import { Section } from "../Section"
import { SwitchRow } from "../SwitchRow"
import { TimeRow } from "./TimeRow"

// 7 January 2024 was a Sunday, which is weekday 1.
const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
  weekday,
  date: new Date(2024, 0, 6 + weekday, 12),
}))

export function ReviewSection({ settings }: { settings: Settings }): ReactElement {
  const { t } = useTranslation()
  const { device, review } = useRunningApp()
  const { run } = useSingleRun()
  const isBlocked = useReviewHintStore((state) => state.blocked)
  const row = { icon: "notifications-outline", title: t("review.toggle") } as const

  function turn(isOn: boolean): void {
    run(async () =>
      isOn ? setReviewBlocked((await review.turnOn()) === "denied") : review.turnOff(),
    )
  }

  return (
    <Section title={t("review.title")}>
      <RowGroup>
        {device.notifier.available ? (
          <SwitchRow
            {...row}
            hint={t("review.hint")}
            isOn={settings.weeklyReview}
            onChange={turn}
          />
        ) : (
          <Row {...row} hint={t("review.needsPhone")} />
        )}
        {settings.weeklyReview && (
          <ChipWrap role="radiogroup" aria-label={t("review.weekday")} style={$weekdays}>
            {WEEKDAYS.map(({ weekday, date }) => (
              <Chip
                key={weekday}
                role="radio"
                label={t("review.weekdayName", { date })}
                isChosen={weekday === settings.reviewWeekday}
                onPress={() => attempt(review.setSlot({ reviewWeekday: weekday }))}
              />
            ))}
          </ChipWrap>
        )}
        {settings.weeklyReview && (
          <TimeRow
            time={settings.reviewTime}
            onChange={(reviewTime) => attempt(review.setSlot({ reviewTime }))}
          />
        )}
      </RowGroup>
      {isBlocked && !settings.weeklyReview && (
        <Notice icon="notifications-off-outline" message={t("review.blocked")}>
          <Button
            kind="quiet"
            label={t("common.dismiss")}
            onPress={() => setReviewBlocked(false)}
          />
          <Button
            kind="quiet"
            label={t("review.openSettings")}
            onPress={() => attempt(openSettings())}
          />
        </Notice>
      )}
    </Section>
  )
}

const $weekdays: ViewStyle = { padding: spacing.md }
