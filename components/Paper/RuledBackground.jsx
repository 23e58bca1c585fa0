import { useLineMetrics } from "../../contexts/useLineMetrics";
import Ruling from "./Ruling";
import TiledBackground, { computeTileHeight } from "./TiledBackground";

// Where a tile's first rule is. No stroke then lies on a tile's edge, where it would be cut.
const TILE_RULE_OFFSET = 2.5;

/** Fills its parent with `ruling`, aligned to entry text that starts at `textLeft`, `textTop`. */
export default function RuledBackground({ ruling, textLeft = 0, textTop = 0 }) {
  const { linePitch, ruleOffset } = useLineMetrics();
  const tileHeight = computeTileHeight(linePitch);
  const top = ((textTop + ruleOffset - TILE_RULE_OFFSET) % linePitch) - linePitch;
  return (
    <TiledBackground tileHeight={tileHeight} top={top}>
      <Ruling
        ruling={ruling}
        linePitch={linePitch}
        lineCount={Math.round(tileHeight / linePitch)}
        ruleOffset={TILE_RULE_OFFSET}
        columnOffset={textLeft + 0.5}
      />
    </TiledBackground>
  );
}
