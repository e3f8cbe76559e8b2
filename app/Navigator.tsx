import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { useEffect, type ReactElement } from "react"
import { Platform } from "react-native"
import { BottomTabs } from "@/components/BottomTabs"
import type { StackRoutes, TabRoutes } from "@/hooks/routes"
import { useRunningApp } from "@/hooks/useRunningApp"
import { useLook } from "@/theme/look"
import { HomeScreen } from "./screens/HomeScreen"
import { ItemScreen } from "./screens/ItemScreen"
import { ProScreen } from "./screens/ProScreen"
import { SearchScreen } from "./screens/SearchScreen"
import { SettingsScreen } from "./screens/SettingsScreen"
import { TagEditorScreen } from "./screens/TagEditorScreen"
import { TagsScreen } from "./screens/TagsScreen"
import { TrashScreen } from "./screens/TrashScreen"
import { WaitingScreen } from "./screens/WaitingScreen"

const Stack = createNativeStackNavigator<StackRoutes>()
const Tab = createBottomTabNavigator<TabRoutes>()

// Addresses make the browser's reload and back button work. On a phone, no other app opens a screen.
const linking: LinkingOptions<StackRoutes> = {
  enabled: Platform.OS === "web",
  prefixes: [],
  config: {
    initialRouteName: "Tabs",
    screens: {
      Tabs: { screens: { Home: "", Search: "search", Settings: "settings" } },
      Item: "item/:id",
      Tags: "tags",
      TagEditor: "tag",
      Trash: "deleted",
      Waiting: "waiting",
      Pro: "pro",
    },
  },
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <BottomTabs {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  )
}

export function Navigator(): ReactElement {
  const { colors, isDark } = useLook()
  const { notifier } = useRunningApp().device
  const container = useNavigationContainerRef<StackRoutes>()
  const base = isDark ? DarkTheme : DefaultTheme

  useEffect(
    () =>
      notifier.onOpen(() => {
        if (container.isReady()) container.navigate("Tabs", { screen: "Home" }, { pop: true })
      }),
    [container, notifier],
  )

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      documentTitle={{ enabled: false }}
      theme={{ ...base, colors: { ...base.colors, background: colors.page, card: colors.page } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Item" component={ItemScreen} getId={({ params }) => params.id} />
        <Stack.Screen name="Tags" component={TagsScreen} />
        <Stack.Screen name="TagEditor" component={TagEditorScreen} />
        <Stack.Screen name="Trash" component={TrashScreen} />
        <Stack.Screen name="Waiting" component={WaitingScreen} />
        <Stack.Screen name="Pro" component={ProScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  )
}
