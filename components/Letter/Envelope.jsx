import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
import { scheduleOnRN } from "react-native-worklets";
import { useAppearance } from "../../contexts/AppearanceContext";
import { getPenPalStamp } from "../../features/letters/penPals";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";
import PaperTexture from "../Paper/PaperTexture";
import AirmailEdge from "./AirmailEdge";

const FLAP_HEIGHT = 108;
const SEAL_RADIUS = 24;
// Long enough to see the sealed envelope before it opens.
const OPEN_DELAY_MS = 600;
const OPEN_TIMING = { duration: 300 };
const FLAP_STYLE = { position: "absolute", top: 0, left: 0, right: 0, transformOrigin: "top" };
const STRETCHED_VIEW_BOX = { viewBox: "0 0 340 100", preserveAspectRatio: "none" };

/** A sealed envelope. Once `isOpening` is set, its flap lifts and `onOpened` is called. */
export default function Envelope({ letter, isOpening, onOpened }) {
  const { colors } = useAppearance();
  const flapScale = useSharedValue(1);
  const flapStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: flapScale.get() }] }));

  useEffect(() => {
    if (!isOpening) return;
    const lift = withTiming(0.01, OPEN_TIMING, (isFinished) => {
      if (isFinished) scheduleOnRN(onOpened);
    });
    flapScale.set(withDelay(OPEN_DELAY_MS, lift));
  }, [isOpening, flapScale, onOpened]);

  return (
    <Touchable aria-label={`Open the letter from ${letter.penPalName}`} onPress={onOpened}>
      <Card className="h-52 justify-end overflow-hidden">
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} {...STRETCHED_VIEW_BOX}>
          <Path d="M0 100L140 42M340 100L200 42" stroke={colors.line} strokeWidth={0.6} />
          <Path d="M0 0L170 51L340 0z" fill={colors.accentSoft} />
        </Svg>
        <PaperTexture />
        <Animated.View style={[FLAP_STYLE, flapStyle]}>
          <Svg width="100%" height={FLAP_HEIGHT} {...STRETCHED_VIEW_BOX}>
            <Path d="M-6 0L170 100L346 0" fill={colors.well} stroke={colors.line} />
          </Svg>
          <View
            className="h-12 w-12 items-center justify-center self-center rounded-full bg-accent"
            style={{ marginTop: -SEAL_RADIUS - 6 }}
          >
            <Icon name={getPenPalStamp(letter.penPalId).icon} color="onAccent" />
          </View>
        </Animated.View>
        <AppText variant="handwriting" className="mx-6 pb-5 text-center" numberOfLines={1}>
          From {letter.penPalName}
        </AppText>
        <AirmailEdge />
      </Card>
    </Touchable>
  );
}
