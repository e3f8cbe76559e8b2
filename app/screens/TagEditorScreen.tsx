import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { BackHeader } from "@/components/Headers"
import { Screen } from "@/components/Screen"
import { TagForm } from "@/components/tags/TagForm"
import { useTags } from "@/hooks/queries/useLibraryFacts"
import type { StackRoutes } from "@/hooks/routes"

export function TagEditorScreen({
  route,
}: NativeStackScreenProps<StackRoutes, "TagEditor">): ReactElement {
  const { t } = useTranslation()
  const id = route.params?.id
  const tags = useTags()
  return (
    <Screen header={<BackHeader title={t(id ? "tags.edit" : "tags.create")} />}>
      {tags && <TagForm initial={tags.find((tag) => tag.id === id)} />}
    </Screen>
  )
}
