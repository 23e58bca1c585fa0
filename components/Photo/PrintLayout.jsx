import { View } from "react-native";
import { PRINT_SHADOW } from "../../constants/papers";
import { FIXED_COLORS } from "../../constants/themes";
import { useAppearance } from "../../contexts/AppearanceContext";
import { computePhotoLayout, PRINT_EDGE } from "../../features/photos/photoLayout";
import { formatPercent } from "../../utils/geometry";
import PhotoImage from "./PhotoImage";

const PRINT_STYLE = { backgroundColor: FIXED_COLORS.highlight, boxShadow: PRINT_SHADOW };

function Print({ photo, width, height }) {
  const edgeX = formatPercent(PRINT_EDGE / width);
  const edgeY = formatPercent(PRINT_EDGE / height);
  return (
    <View className="flex-1 rounded-[4px]" style={PRINT_STYLE}>
      <PhotoImage
        photo={photo}
        className="absolute"
        style={{ left: edgeX, right: edgeX, top: edgeY, bottom: edgeY }}
      />
    </View>
  );
}

/**
 * Those of `photos` that lie at `position`, as white-edged prints. `renderFrame({ photo, style,
 * children })` returns the keyed control that holds one print; `style` positions it.
 */
export default function PrintLayout({ photos, position, renderFrame }) {
  // Rules would show as stubs in the gaps between prints.
  const coversRuling = useAppearance().paper.ruling === "lines";
  const layout = computePhotoLayout(photos, position);
  if (layout.rows.length === 0) return null;
  return (
    <View className={position === "above" ? "pb-3 pt-2.5" : "pt-4"}>
      <View
        className={`w-full ${coversRuling ? "bg-sheet" : ""}`}
        style={{ aspectRatio: 1 / layout.height }}
      >
        {layout.rows.flat().map(({ photo, left, top, width, height }) =>
          renderFrame({
            photo,
            style: {
              position: "absolute",
              left: formatPercent(left),
              top: formatPercent(top / layout.height),
              width: formatPercent(width),
              height: formatPercent(height / layout.height)
            },
            children: <Print photo={photo} width={width} height={height} />
          })
        )}
      </View>
    </View>
  );
}
