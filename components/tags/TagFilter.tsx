import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { useTags } from "@/hooks/queries/useLibraryFacts"
import { tagName } from "@/i18n/wording"
import { spacing } from "@/theme/measures"
import { Chip } from "../Chip"
import { Strip } from "../Strip"

interface TagFilterProps {
  tagId: string | null
  onChange(tagId: string | null): void
}

export function TagFilter({ tagId, onChange }: TagFilterProps): ReactElement {
  const { t } = useTranslation()
  const tags = useTags() ?? []
  return (
    <Strip gap={spacing.xs} role="radiogroup" aria-label={t("tags.filter")}>
      <Chip role="radio" label={t("tags.all")} isChosen={!tagId} onPress={() => onChange(null)} />
      {tags.map((tag) => (
        <Chip
          key={tag.id}
          role="radio"
          label={tagName(t, tag)}
          icon={`${tag.icon}-outline`}
          isChosen={tag.id === tagId}
          onPress={() => onChange(tag.id === tagId ? null : tag.id)}
        />
      ))}
    </Strip>
  )
}
