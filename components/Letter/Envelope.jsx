import { useEffect, useEffectEvent } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";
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

/** A sealed envelope. If `isOpening` stays set, its flap lifts and `onOpened` is called. */
export default function Envelope({ letter, isOpening, onOpened }) {
  const { colors } = useAppearance();
  const flapScale = useSharedValue(1);
  const flapStyle = useAnimatedStyle(() => ({ transform: [{ scaleY: flapScale.get() }] }));
  const handleOpened = useEffectEvent(onOpened);

  useEffect(() => {
    if (!isOpening) return undefined;
    flapScale.set(withDelay(OPEN_DELAY_MS, withTiming(0.01, OPEN_TIMING)));
    const timerId = setTimeout(() => handleOpened(), OPEN_DELAY_MS + OPEN_TIMING.duration);
    return () => {
      clearTimeout(timerId);
      flapScale.set(1);
    };
  }, [isOpening, flapScale]);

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
