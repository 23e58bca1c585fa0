import { memo, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { PAPER_FIBER_COLOR } from "../../constants/papers";
import { TEXTURE_LAYERS, TEXTURE_SIZE } from "./texturePatterns";

/** Fills its parent with the paper grain and, if given, `texture` ("linen" or "laid"). */
function PaperTexture({ texture }) {
  const patternId = useId();
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern
            id={patternId}
            width={TEXTURE_SIZE}
            height={TEXTURE_SIZE}
            patternUnits="userSpaceOnUse"
          >
            {TEXTURE_LAYERS[texture ?? "grain"].map((layer, index) => (
              <Path
                key={index}
                d={layer.path}
                fill="none"
                stroke={PAPER_FIBER_COLOR}
                strokeLinecap="round"
                strokeOpacity={layer.opacity}
                strokeWidth={layer.strokeWidth}
              />
            ))}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

export default memo(PaperTexture);
