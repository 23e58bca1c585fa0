import { useState } from "react";
import { View } from "react-native";
import { SHEET_PADDING } from "../../constants/papers";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useSetting } from "../../contexts/RuntimeContext";
import AppText from "../common/AppText";
import RuledBackground from "../Paper/RuledBackground";

/**
 * What is on a page's sheet, for the Editor and Detail alike: `header`, the salutation, the text
 * (`children`) and `footer`, over the paper's ruling. Lines start at the text; dots and a grid
 * cover the whole sheet.
 */
export default function PageLayout({ ref, header, footer, hasSalutation = true, children }) {
  const { ruling } = useAppearance().paper;
  const textScale = useSetting("textScale");
  const [headerHeight, setHeaderHeight] = useState(0);
  const coversSheet = ruling === "dots" || ruling === "grid";

  function handleHeaderLayout(event) {
    setHeaderHeight(event.nativeEvent.layout.height);
  }

  return (
    <View ref={ref} testID="page" className="grow" style={{ padding: SHEET_PADDING }}>
      {coversSheet && (
        <RuledBackground
          ruling={ruling}
          textLeft={SHEET_PADDING}
          textTop={SHEET_PADDING + headerHeight}
        />
      )}
      {/* The key makes a change of paper measure the header again. */}
      <View key={ruling} className="z-10" onLayout={coversSheet ? handleHeaderLayout : undefined}>
        {header}
        {hasSalutation && (
          <AppText variant="handwriting" scale={textScale} className="pt-1">
            Dear future me,
          </AppText>
        )}
      </View>
      <View className="grow">
        {ruling === "lines" && (
          <View className="pointer-events-none absolute inset-0 overflow-hidden">
            <RuledBackground ruling={ruling} />
          </View>
        )}
        {children}
        {footer}
      </View>
    </View>
  );
}
