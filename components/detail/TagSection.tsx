import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { Item } from "@/domain/item"
import { withDone, withTag } from "@/domain/tags"
import { useTags } from "@/hooks/queries/useLibraryFacts"
import { useRunningApp } from "@/hooks/useRunningApp"
import { doneWord, shownDate, tagName } from "@/i18n/wording"
import { editItem, type ItemEdit } from "@/services/items/editItem"
import { attempt } from "@/stores/toastStore"
import { Chip, ChipWrap } from "../Chip"
import { RowGroup } from "../Row"
import { Section } from "../Section"
import { SwitchRow } from "../SwitchRow"

export function TagSection({ item }: { item: Item }): ReactElement {
  const { t } = useTranslation()
  const { library } = useRunningApp()
  const tags = useTags() ?? []
  const attached = tags.filter(({ id }) => item.tagIds.includes(id))
  const change = (edit: ItemEdit): void => attempt(editItem(library, item.id, edit))

  return (
    <Section title={t("item.tags")}>
      <ChipWrap>
        {tags.map((tag) => (
          <Chip
            key={tag.id}
            role="checkbox"
            label={tagName(t, tag)}
            icon={`${tag.icon}-outline`}
            isChosen={attached.includes(tag)}
            onPress={() => change((stored) => withTag(stored, tag.id, !attached.includes(tag)))}
          />
        ))}
      </ChipWrap>
      {attached.length > 0 && (
        <RowGroup>
          {attached.map((tag) => {
            const mark = item.doneMarks.find(({ tagId }) => tagId === tag.id)
            return (
              <SwitchRow
                key={tag.id}
                icon={mark ? "checkmark-circle" : `${tag.icon}-outline`}
                title={doneWord(t, tag)}
                hint={mark && shownDate(t, mark.doneAt)}
                isOn={mark !== undefined}
                onChange={(isDone) =>
                  change((stored, now) => withDone(stored, tag.id, isDone ? now : null))
                }
              />
            )
          })}
        </RowGroup>
      )}
    </Section>
  )
}
