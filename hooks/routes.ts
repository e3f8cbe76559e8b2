import { useNavigation, type NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackNavigationProp } from "@react-navigation/native-stack"

export type TabRoutes = { Home: undefined; Search: undefined; Settings: undefined }

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  Item: { id: string }
  Tags: undefined
  TagEditor: { id: string } | undefined
  Trash: undefined
  Waiting: undefined
  Pro: undefined
}

export function useRoutes(): NativeStackNavigationProp<StackRoutes> {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>()
}
