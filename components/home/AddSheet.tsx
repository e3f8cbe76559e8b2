import { useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { Platform, View, type TextStyle, type ViewStyle } from "react-native"
import { useRoutes } from "@/hooks/routes"
import { useAdd } from "@/hooks/useAdd"
import { showToast } from "@/stores/toastStore"
import { spacing } from "@/theme/measures"
import { IconButton } from "../IconButton"
import { Notice } from "../Notice"
import { Row, RowGroup } from "../Row"
import { Sheet } from "../Sheet"
import { Text } from "../Text"
import { PhotoProgress } from "./PhotoProgress"

// iOS answers before its picker has slid away, and a sheet that closes under a picker stays stuck.
const LEAVES_FOR_PICKER = Platform.OS === "ios"

export function AddSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation()
  const routes = useRoutes()
  const [isHidden, setHidden] = useState(false)
  const [problem, setProblem] = useState<string | null>(null)
  const { isBusy, pickPhotos, pasteLink } = useAdd((id) => {
    onClose()
    routes.navigate("Item", { id })
  })

  function pickWithoutSheet(): void {
    pickPhotos((message) => {
      onClose()
      if (message) showToast(message)
    })
  }

  return (
    <Sheet
      label={t("add.title")}
      onClose={onClose}
      isHidden={isHidden}
      onHidden={LEAVES_FOR_PICKER ? pickWithoutSheet : undefined}
    >
      <View style={$bar}>
        <Text variant="subheading" role="heading" style={$title}>
          {t("add.title")}
        </Text>
        <IconButton icon="close" label={t("common.close")} onPress={onClose} />
      </View>
      <RowGroup>
        <Row
          icon="images-outline"
          title={t("add.photos")}
          hint={t("add.photosHint")}
          disabled={isBusy}
          onPress={() => (LEAVES_FOR_PICKER ? setHidden(true) : pickPhotos(setProblem))}
        />
        <Row
          icon="link-outline"
          title={t("add.link")}
          hint={t("add.linkHint")}
          disabled={isBusy}
          onPress={() => pasteLink(setProblem)}
        />
      </RowGroup>
      <PhotoProgress />
      {problem && !isBusy && <Notice isError announces message={problem} />}
    </Sheet>
  )
}

const $bar: ViewStyle = { flexDirection: "row", alignItems: "center", marginEnd: -spacing.sm }

const $title: TextStyle = { flex: 1 }
