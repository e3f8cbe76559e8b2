import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Button } from "@/components/Button"
import { BackHeader } from "@/components/Headers"
import { ItemList } from "@/components/items/ItemList"
import { ItemRow } from "@/components/items/ItemRow"
import { Notice } from "@/components/Notice"
import { Placeholder } from "@/components/Placeholder"
import { Screen } from "@/components/Screen"
import { useShelf } from "@/hooks/queries/usePagedItems"
import { useRoutes } from "@/hooks/routes"
import { useTrashActions } from "@/hooks/useTrashActions"
import { shownTitle } from "@/i18n/wording"
import { attempt } from "@/stores/toastStore"
import { spacing } from "@/theme/measures"

export function WaitingScreen(): ReactElement {
  const { t } = useTranslation()
  const { trash } = useTrashActions()
  const routes = useRoutes()
  const pages = useShelf("held")

  const explanation = (
    <View style={$explanation}>
      <Notice icon="hourglass-outline" message={t("waiting.explain")}>
        <Button kind="quiet" label={t("pro.get")} onPress={() => routes.navigate("Pro")} />
      </Notice>
    </View>
  )
  return (
    <Screen fixed header={<BackHeader title={t("waiting.title")} />}>
      <ItemList
        pages={pages}
        header={pages.entries?.length ? explanation : null}
        renderRow={(item) => (
          <ItemRow item={item}>
            <Button
              kind="quiet"
              destroys
              icon="trash-outline"
              label={t("inbox.discard")}
              aria-label={t("waiting.discardItem", { title: shownTitle(t, item) })}
              onPress={() => attempt(trash(item.id))}
            />
          </ItemRow>
        )}
        empty={<Placeholder icon="hourglass-outline" message={t("waiting.nothing")} />}
      />
    </Screen>
  )
}

const $explanation: ViewStyle = { paddingBottom: spacing.md }
