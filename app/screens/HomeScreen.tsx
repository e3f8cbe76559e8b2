import { useCallback, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { Button } from "@/components/Button"
import { TabHeading } from "@/components/Headers"
import { ADD_BUTTON_SIZE, AddButton } from "@/components/home/AddButton"
import { AddSheet } from "@/components/home/AddSheet"
import { InboxNotices } from "@/components/home/InboxNotices"
import { ItemList } from "@/components/items/ItemList"
import { ItemRow } from "@/components/items/ItemRow"
import { Placeholder } from "@/components/Placeholder"
import { Screen } from "@/components/Screen"
import { SeeAgainStrip } from "@/components/seeAgain/SeeAgainStrip"
import { TagFilter } from "@/components/tags/TagFilter"
import type { ItemSummary } from "@/domain/itemSummary"
import { useHeldCount, useIsFull, useTags } from "@/hooks/queries/useLibraryFacts"
import { useShelf } from "@/hooks/queries/usePagedItems"
import { useTodaysSet } from "@/hooks/queries/useTodaysSet"
import { useRoutes } from "@/hooks/routes"
import { useTagFilter } from "@/hooks/useTagFilter"
import { useUpgradePrompt } from "@/hooks/useUpgradePrompt"
import { spacing } from "@/theme/measures"

export function HomeScreen(): ReactElement {
  const { t } = useTranslation()
  const routes = useRoutes()
  const promptUpgrade = useUpgradePrompt()
  const [isAdding, setAdding] = useState(false)
  const [tagId, setTagId] = useTagFilter()
  const pages = useShelf("active", tagId)
  const todaysSet = useTodaysSet()
  const isFull = useIsFull()

  const renderRow = useCallback(
    (item: ItemSummary) => (
      <ItemRow item={item} onPress={() => routes.navigate("Item", { id: item.id })} />
    ),
    [routes],
  )

  // Everything appears at once, so that nothing moves under a thumb.
  const parts = [useTags(), useHeldCount(), pages.entries, todaysSet, isFull]
  if (parts.includes(undefined)) return <Screen fixed />

  const isEmpty = pages.entries?.length === 0 && tagId === null && !pages.isOutdated
  const add = (): void => (isFull ? promptUpgrade() : setAdding(true))

  return (
    <Screen fixed>
      <ItemList
        pages={pages}
        extraBottom={ADD_BUTTON_SIZE}
        renderRow={renderRow}
        header={
          <View style={$header}>
            <TabHeading title={t("common.appName")} />
            <InboxNotices />
            {!isEmpty && todaysSet && <SeeAgainStrip set={todaysSet} />}
            {!isEmpty && <TagFilter tagId={tagId} onChange={setTagId} />}
          </View>
        }
        empty={
          isEmpty ? (
            <Placeholder icon="bookmark" message={t("home.empty")}>
              <Button label={t("home.emptyAction")} onPress={add} />
            </Placeholder>
          ) : (
            <Placeholder icon="pricetag-outline" message={t("home.emptyTag")}>
              <Button kind="outlined" label={t("home.showAll")} onPress={() => setTagId(null)} />
            </Placeholder>
          )
        }
      />
      <AddButton onPress={add} />
      {isAdding && <AddSheet onClose={() => setAdding(false)} />}
    </Screen>
  )
}

const $header: ViewStyle = { gap: spacing.md, paddingBottom: spacing.md }
