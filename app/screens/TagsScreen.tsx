import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { Button } from "@/components/Button"
import { BackHeader } from "@/components/Headers"
import { Notice } from "@/components/Notice"
import { Row, RowGroup } from "@/components/Row"
import { Screen } from "@/components/Screen"
import { MovableTagRow } from "@/components/tags/MovableTagRow"
import { useSettings, useTags } from "@/hooks/queries/useLibraryFacts"
import { useRoutes } from "@/hooks/routes"
import { useRunningApp } from "@/hooks/useRunningApp"
import { tagName } from "@/i18n/wording"
import { moveTag } from "@/services/tags/editTags"
import { attempt } from "@/stores/toastStore"

export function TagsScreen(): ReactElement {
  const { t } = useTranslation()
  const { library } = useRunningApp()
  const routes = useRoutes()
  const tags = useTags() ?? []
  const hasPro = useSettings()?.proOwned

  return (
    <Screen header={<BackHeader title={t("tags.title")} />}>
      {hasPro === false && (
        <>
          <Notice icon="lock-closed-outline" message={t("tags.needsPro")}>
            <Button kind="quiet" label={t("pro.get")} onPress={() => routes.navigate("Pro")} />
          </Notice>
          <RowGroup>
            {tags.map((tag) => (
              <Row key={tag.id} icon={`${tag.icon}-outline`} title={tagName(t, tag)} />
            ))}
          </RowGroup>
        </>
      )}
      {hasPro && (
        <>
          <View>
            {tags.map((tag, index) => (
              <MovableTagRow
                key={tag.id}
                tag={tag}
                isFirst={index === 0}
                isLast={index === tags.length - 1}
                onEdit={() => routes.navigate("TagEditor", { id: tag.id })}
                onMove={(places) => attempt(moveTag(library, tag.id, index + places))}
              />
            ))}
          </View>
          <Button
            icon="add"
            label={t("tags.create")}
            onPress={() => routes.navigate("TagEditor")}
          />
        </>
      )}
    </Screen>
  )
}
