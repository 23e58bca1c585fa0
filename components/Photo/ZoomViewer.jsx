import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { FIXED_COLORS } from "../../constants/themes";
import { scaleToFit } from "../../utils/geometry";
import Overlay from "../common/Overlay";
import { useZoomGestures } from "./useZoomGestures";
import ZoomControls from "./ZoomControls";
import ZoomPage from "./ZoomPage";

const BACKDROP = { backgroundColor: FIXED_COLORS.viewerBackground };

export default function ZoomViewer({ photos, initialIndex, onClose }) {
  const { width, height } = useWindowDimensions();
  const viewport = { width, height };
  const [requestedIndex, setRequestedIndex] = useState(initialIndex);
  // Sync can remove a photo while the viewer is open.
  const index = Math.min(requestedIndex, photos.length - 1);

  const { gesture, transform, showPage, toggleZoom } = useZoomGestures({
    viewport,
    photoSize: scaleToFit(photos[index], viewport),
    index,
    count: photos.length,
    onIndexChange: setRequestedIndex,
    onClose
  });
  const { dismissOffset } = transform;
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - dismissOffset.get() / height }));

  function renderPage(photo, pageIndex) {
    if (Math.abs(pageIndex - index) > 1) return null;
    return (
      <ZoomPage
        key={photo.id}
        photo={photo}
        pageIndex={pageIndex}
        isCurrent={pageIndex === index}
        viewport={viewport}
        transform={transform}
      />
    );
  }

  return (
    <Overlay label="Photo viewer" onClose={onClose}>
      <StatusBar style="light" />
      <Animated.View style={[StyleSheet.absoluteFill, BACKDROP, backdropStyle]} />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1 overflow-hidden">
          {photos.map(renderPage)}
        </View>
      </GestureDetector>
      <ZoomControls
        index={index}
        count={photos.length}
        onShowPage={showPage}
        onToggleZoom={toggleZoom}
        onClose={onClose}
      />
    </Overlay>
  );
}
