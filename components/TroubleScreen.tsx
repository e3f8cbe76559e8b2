import type { ReactElement } from "react"
import { useTranslation } from "react-i18next"
import type { LaunchTrouble } from "@/hooks/useLaunch"
import { Button } from "./Button"
import { Placeholder } from "./Placeholder"
import { Screen } from "./Screen"

interface TroubleScreenProps {
  trouble: LaunchTrouble | "crashed"
  onRetry(): void
}

export function TroubleScreen({ trouble, onRetry }: TroubleScreenProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Screen>
      <Placeholder
        icon="alert-circle-outline"
        title={t(`trouble.${trouble}.title`)}
        message={t(`trouble.${trouble}.body`)}
      >
        <Button label={t("common.tryAgain")} onPress={onRetry} />
      </Placeholder>
    </Screen>
  )
}
