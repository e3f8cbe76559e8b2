import { usePreventRemove } from "@react-navigation/native"
import { useEffect, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { TAG_ICONS, type Tag, type TagIcon } from "@/domain/tags"
import { useRoutes } from "@/hooks/routes"
import { useConfirm } from "@/hooks/useConfirm"
import { useRunningApp } from "@/hooks/useRunningApp"
import { useSingleRun } from "@/hooks/useSingleRun"
import { tagName } from "@/i18n/wording"
import { deleteTag, saveTag, type TagOutcome } from "@/services/tags/editTags"
import { Button } from "../Button"
import { Chip, ChipWrap } from "../Chip"
import { Field } from "../Field"
import { Section } from "../Section"

/** Without a tag it makes a new one. */
export function TagForm({ initial }: { initial?: Tag }): ReactElement {
  const { t } = useTranslation()
  const { library } = useRunningApp()
  const routes = useRoutes()
  const confirm = useConfirm()
  const { run } = useSingleRun()
  // Kept, since deleting the tag takes it out of the props before the screen has left.
  const [tag] = useState(initial)
  const firstName = tag ? tagName(t, tag) : ""
  const [name, setName] = useState(firstName)
  const [icon, setIcon] = useState<TagIcon>(tag?.icon ?? "pricetag")
  const [outcome, setOutcome] = useState<TagOutcome | null>(null)
  const isSaved = outcome === "saved"

  useEffect(() => {
    if (isSaved) routes.goBack()
  }, [isSaved, routes])

  const isChanged = name !== firstName || (tag !== undefined && icon !== tag.icon)
  usePreventRemove(isChanged && !isSaved, ({ data }) =>
    confirm({
      message: t("tags.leaveQuestion"),
      action: t("tags.leave"),
      destroys: true,
      onConfirm: () => routes.dispatch(data.action),
    }),
  )

  function save(): void {
    const draft = { id: tag?.id ?? null, name, icon }
    run(() => saveTag(library, draft, (other) => tagName(t, other)).then(setOutcome))
  }

  function askToDelete(id: string): void {
    confirm({
      message: t("tags.deleteQuestion"),
      action: t("tags.delete"),
      destroys: true,
      onConfirm: () => run(() => deleteTag(library, id).then(setOutcome)),
    })
  }

  return (
    <>
      <Field
        label={t("tags.name")}
        value={name}
        error={outcome && !isSaved ? t(`tags.${outcome}`) : null}
        autoFocus={!tag}
        returnKeyType="done"
        onChangeText={(typed) => {
          setName(typed)
          setOutcome(null)
        }}
      />
      <Section title={t("tags.icon")}>
        <ChipWrap role="radiogroup" aria-label={t("tags.icon")}>
          {TAG_ICONS.map((choice) => (
            <Chip
              key={choice}
              role="radio"
              iconOnly
              icon={`${choice}-outline`}
              label={t(`tags.icons.${choice}`)}
              isChosen={choice === icon}
              onPress={() => setIcon(choice)}
            />
          ))}
        </ChipWrap>
      </Section>
      <Button label={t("tags.save")} disabled={isSaved} onPress={save} />
      {tag && !tag.builtIn && (
        <Button
          kind="outlined"
          destroys
          label={t("tags.delete")}
          onPress={() => askToDelete(tag.id)}
        />
      )}
    </>
  )
}
