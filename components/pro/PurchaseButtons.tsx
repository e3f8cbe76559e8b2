import { useEffect, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { useRunningApp } from "@/hooks/useRunningApp"
import { useSingleRun } from "@/hooks/useSingleRun"
import type { PurchaseResult } from "@/services/billing/billing"
import { buyPro, restorePro } from "@/services/billing/pro"
import { spacing } from "@/theme/measures"
import { Button } from "../Button"
import { Notice } from "../Notice"

export function PurchaseButtons(): ReactElement {
  const { t } = useTranslation()
  const { library, device } = useRunningApp()
  const { isBusy, run } = useSingleRun()
  const [result, setResult] = useState<PurchaseResult | null>(null)
  // Not a query: those are read again after every commit, and this one asks the store.
  const [price, setPrice] = useState<string | null>()
  useEffect(() => {
    if (!isBusy && !price) device.billing.getPrice().then(setPrice, () => setPrice(null))
  }, [device, isBusy, price])

  function ask(request: typeof buyPro): void {
    setResult(null)
    run(() => request(library, device.billing).then(setResult))
  }

  const shown = result ?? (price === null && !isBusy ? "unavailable" : null)
  return (
    <View style={$buttons}>
      {shown && shown !== "cancelled" && (
        <Notice announces isError={shown === "unavailable"} message={t(`pro.results.${shown}`)} />
      )}
      <Button
        label={price ? t("pro.buyFor", { price }) : t("pro.buy")}
        disabled={isBusy}
        onPress={() => ask(buyPro)}
      />
      <Button
        kind="outlined"
        label={t("pro.restore")}
        disabled={isBusy}
        onPress={() => ask(restorePro)}
      />
    </View>
  )
}

const $buttons: ViewStyle = { gap: spacing.sm }
