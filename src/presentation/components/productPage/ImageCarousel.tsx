import { useState } from 'react';
import {
  FlatList,
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { sizes, useTheme } from '../../theme';
import { Badge, Sheet, Touchable } from '../common';

const HEIGHT_TO_WIDTH_RATIO = 1.1;
const MAX_WINDOW_HEIGHT_RATIO = 0.52;
const UNCROPPED_WINDOW_HEIGHT_RATIO = 0.65;

interface CarouselImage {
  thumbnailUrl: string;
  /** Undefined while only list data is known. */
  url?: string;
}

export function useCarouselHeight(): number {
  const { width, height } = useWindowDimensions();
  return Math.round(
    Math.min(width * HEIGHT_TO_WIDTH_RATIO, height * MAX_WINDOW_HEIGHT_RATIO),
  );
}

/** Pages through cropped photos. Pressing one shows it uncropped. */
export function ImageCarousel({ images }: { images: CarouselImage[] }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const height = useCarouselHeight();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const [openImageUrl, setOpenImageUrl] = useState<string | null>(null);

  return (
    <View style={{ height, backgroundColor: colors.surface }}>
      <FlatList
        data={images}
        keyExtractor={image => image.thumbnailUrl}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        initialNumToRender={2}
        windowSize={3}
        onScroll={({ nativeEvent }) =>
          setVisibleIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
        renderItem={({ item: { thumbnailUrl, url }, index }) => (
          <Touchable
            aria-label={`Photo ${index + 1} of ${images.length}`}
            onPress={() => setOpenImageUrl(url ?? thumbnailUrl)}
            style={{ width, height }}
          >
            {/* The cached thumbnail is visible until the full image covers it. */}
            <Image
              source={{ uri: thumbnailUrl }}
              style={StyleSheet.absoluteFill}
            />
            {url ? (
              <Image source={{ uri: url }} style={StyleSheet.absoluteFill} />
            ) : null}
          </Touchable>
        )}
      />
      {images.length > 1 && (
        <View aria-hidden style={styles.counter}>
          <Badge
            label={`${visibleIndex + 1} / ${images.length}`}
            tone="neutral"
          />
        </View>
      )}
      {openImageUrl !== null && (
        <FullImageSheet
          url={openImageUrl}
          onClose={() => setOpenImageUrl(null)}
        />
      )}
    </View>
  );
}

function FullImageSheet({ url, onClose }: { url: string; onClose(): void }) {
  const height = useWindowDimensions().height * UNCROPPED_WINDOW_HEIGHT_RATIO;
  return (
    <Sheet title="Photo" onClose={onClose}>
      <Image source={{ uri: url }} resizeMode="contain" style={{ height }} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  counter: { bottom: 52, position: 'absolute', right: sizes.screenMargin },
});
