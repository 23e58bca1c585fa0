import { memo, useId } from "react";
import { View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";
import { useAppearance } from "../../contexts/AppearanceContext";
import { TEXTURE_PATTERNS } from "./texturePatterns";

/** Fills its parent with the paper grain and, if given, `texture` ("linen" or "laid"). */
function PaperTexture({ texture }) {
  const { colors } = useAppearance();
  const idPrefix = useId();
  const patternNames = texture ? ["grain", texture] : ["grain"];
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          {patternNames.map((name) => (
            <Pattern
              key={name}
              id={idPrefix + name}
              width={TEXTURE_PATTERNS[name].size}
              height={TEXTURE_PATTERNS[name].size}
              patternUnits="userSpaceOnUse"
            >
              {TEXTURE_PATTERNS[name].layers.map((layer, index) => (
                <Path
                  key={index}
                  d={layer.path}
                  fill="none"
                  stroke={colors.inkSoft}
                  strokeLinecap="round"
                  strokeOpacity={layer.opacity}
                  strokeWidth={layer.strokeWidth}
                />
              ))}
            </Pattern>
          ))}
        </Defs>
        {patternNames.map((name) => (
          <Rect key={name} width="100%" height="100%" fill={`url(#${idPrefix}${name})`} />
        ))}
      </Svg>
    </View>
  );
}

export default memo(PaperTexture);
