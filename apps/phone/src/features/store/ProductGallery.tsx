import { useState } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Pill } from "../../ui/Pill";
import { SCREEN_PADDING } from "../../ui/theme";
import { ProductPhoto } from "./ProductPhoto";

export function ProductGallery({ photoIds }: { photoIds: string[] }) {
  const { width } = useWindowDimensions();
  const [index, setIndex] = useState(0);
  if (photoIds.length <= 1) return <ProductPhoto id={photoIds[0]} size="full" />;
  return (
    <View>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={100}
        onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
      >
        {photoIds.map((id) => (
          <View key={id} style={{ width }}>
            <ProductPhoto id={id} size="full" />
          </View>
        ))}
      </ScrollView>
      <View style={styles.counter}>
        <Pill isSmall label={`${index + 1} / ${photoIds.length}`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { position: "absolute", right: SCREEN_PADDING, bottom: SCREEN_PADDING },
});
