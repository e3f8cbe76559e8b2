import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View, type ViewStyle } from "react-native"
import { TabHeading } from "@/components/Headers"
import { ItemList } from "@/components/items/ItemList"
import { ItemRow } from "@/components/items/ItemRow"
import { Placeholder } from "@/components/Placeholder"
import { Screen } from "@/components/Screen"
import { SearchField } from "@/components/search/SearchField"
import { TagFilter } from "@/components/tags/TagFilter"
import { useSearchHits } from "@/hooks/queries/usePagedItems"
import { useRoutes } from "@/hooks/routes"
import { useTagFilter } from "@/hooks/useTagFilter"
import type { SearchHit } from "@/services/search/searchItems"
import { spacing } from "@/theme/measures"

export function SearchScreen(): ReactElement {
  const { t } = useTranslation()
  const routes = useRoutes()
  const [query, setQuery] = useState("")
  const [tagId, setTagId] = useTagFilter()
  const pages = useSearchHits(query, tagId)
  const isAsking = query.trim() !== "" || tagId !== null

  function renderHit(hit: SearchHit): ReactElement {
    const fields = hit.matchedFields.map((field) => t(`search.fields.${field}`))
    return (
      <ItemRow
        item={hit}
        note={
          fields.length > 0
            ? t("search.matchedIn", { fields: fields.join(t("search.separator")) })
            : undefined
        }
        onPress={() => {
          Keyboard.dismiss()
          routes.navigate("Item", { id: hit.id })
        }}
      />
    )
  }

  return (
    <Screen
      fixed
      header={
        <View style={$header}>
          <TabHeading title={t("tabs.Search")} />
          <SearchField hasText={query !== ""} onChange={setQuery} />
          <TagFilter tagId={tagId} onChange={setTagId} />
        </View>
      }
    >
      <ItemList
        pages={pages}
        renderRow={renderHit}
        empty={
          <Placeholder icon="search" message={t(isAsking ? "search.noMatches" : "search.prompt")} />
        }
      />
    </Screen>
  )
}

const $header: ViewStyle = {
  gap: spacing.sm,
  paddingHorizontal: spacing.lg,
  paddingBottom: spacing.sm,
}
