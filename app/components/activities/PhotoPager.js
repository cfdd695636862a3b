import { ScrollView, View } from 'react-native';

/** Pages through `photos`. Only the one at `currentIndex` and its neighbours are mounted, to save data. */
export default function PhotoPager({
  photos,
  width,
  height,
  currentIndex,
  renderPhoto,
  onIndexChange,
  ...scrollViewProps
}) {
  function handleScroll({ nativeEvent: { contentOffset, contentSize } }) {
    const index = Math.round((contentOffset.x / contentSize.width) * photos.length);
    if (index >= 0 && index < photos.length) onIndexChange(index);
  }

  return (
    <ScrollView
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={handleScroll}
      {...scrollViewProps}
    >
      {photos.map((url, index) => (
        <View key={url} style={{ width, height }}>
          {Math.abs(index - currentIndex) <= 1 && renderPhoto(url, index)}
        </View>
      ))}
    </ScrollView>
  );
}
