import PaperTexture from "./PaperTexture";
import Ruling from "./Ruling";

/** A miniature of `paper` for a parent of about 44 × 54. */
export default function PaperSwatch({ paper: { ruling, texture } }) {
  if (texture) return <PaperTexture texture={texture} />;
  if (!ruling) return null;
  const linePitch = ruling === "grid" ? 18 : 11;
  return (
    <Ruling
      ruling={ruling}
      linePitch={linePitch}
      lineCount={5}
      ruleOffset={1.5}
      columnOffset={4.5}
    />
  );
}
