import { Image } from "expo-image"
import { useRef, useState, type ReactElement } from "react"
import { useTranslation } from "react-i18next"
import { View, type ViewStyle } from "react-native"
import { FlatList } from "react-native-gesture-handler"
import type { ShownPicture } from "@/hooks/queries/useItemDetail"
import { Card } from "../Card"
import { IconButton } from "../IconButton"
import { useContentWidth } from "../Screen"
import { Tappable } from "../Tappable"
import { Text } from "../Text"

// Keeps the title in view under a tall picture, until a tap shows the picture at full width.
const COMPACT_TALLNESS = 1.1
const CARD_LINES = 2

export function PicturePager({ pictures }: { pictures: ShownPicture[] }): ReactElement {
  const { t } = useTranslation()
  const list = useRef<FlatList<ShownPicture>>(null)
  const [index, setIndex] = useState(0)
  const [isEnlarged, setEnlarged] = useState(false)
  const width = useContentWidth() - CARD_LINES
  const tallest = Math.max(...pictures.map(({ tallness }) => tallness))
  const height = width * (isEnlarged ? tallest : Math.min(tallest, COMPACT_TALLNESS))
  const count = pictures.length
  const turnTo = (page: number): void => list.current?.scrollToOffset({ offset: page * width })

  return (
    <Card>
      <FlatList
        ref={list}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        data={pictures}
        extraData={height}
        keyExtractor={({ uri }) => uri}
        // A hundred full-size photos would not fit in memory.
        initialNumToRender={2}
        windowSize={3}
        getItemLayout={(_, at) => ({ index: at, length: width, offset: at * width })}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
        scrollEventThrottle={32}
        renderItem={({ item, index: at }) => (
          <Tappable
            aria-label={t("item.picture", { position: at + 1, count })}
            aria-expanded={tallest > COMPACT_TALLNESS ? isEnlarged : undefined}
            onPress={() => setEnlarged(!isEnlarged)}
          >
            <Image
              source={item.uri}
              contentFit="contain"
              cachePolicy="none"
              accessibilityLabel=""
              style={{ width, height }}
            />
          </Tappable>
        )}
      />
      {count > 1 && (
        <View style={$turner}>
          <IconButton
            icon="chevron-back"
            label={t("item.previousPicture")}
            disabled={index <= 0}
            onPress={() => turnTo(index - 1)}
          />
          <Text variant="small" ink="textDim">{`${index + 1} / ${count}`}</Text>
          <IconButton
            icon="chevron-forward"
            label={t("item.nextPicture")}
            disabled={index >= count - 1}
            onPress={() => turnTo(index + 1)}
          />
        </View>
      )}
    </Card>
  )
}

const $turner: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "space-between",
}
