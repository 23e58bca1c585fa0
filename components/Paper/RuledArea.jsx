import { View } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useLineMetrics } from "../../contexts/useLineMetrics";
import Ruling from "./Ruling";
import TiledBackground from "./TiledBackground";

const LINES_PER_TILE = 16;

/** Draws the chosen paper's ruling under `children`, whose text must use useLineMetrics. */
export default function RuledArea({ className, children }) {
  const { ruling } = useAppearance().paper;
  const { linePitch, ruleOffset } = useLineMetrics();
  return (
    <View className={className}>
      {ruling && (
        <TiledBackground tileHeight={LINES_PER_TILE * linePitch}>
          <Ruling
            ruling={ruling}
            linePitch={linePitch}
            ruleOffset={ruleOffset}
            lineCount={LINES_PER_TILE}
          />
        </TiledBackground>
      )}
      {children}
    </View>
  );
}
