import { View } from "react-native";
import { SHADOWS } from "../../constants/themes";
import PaperTexture from "./PaperTexture";
import { TEXTURE_SIZE } from "./texturePatterns";
import TiledBackground, { computeTileHeight } from "./TiledBackground";

/** A sheet of paper. One that can be taller than the window must be inside a PaperScrollView. */
export default function Sheet({ texture, className = "", children }) {
  return (
    <View
      className={`overflow-hidden rounded-sheet border border-line bg-sheet ${className}`}
      style={{ boxShadow: SHADOWS.sheet }}
    >
      <TiledBackground tileHeight={computeTileHeight(TEXTURE_SIZE)}>
        <PaperTexture texture={texture} />
      </TiledBackground>
      {children}
    </View>
  );
}
