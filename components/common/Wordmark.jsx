import AppText from "./AppText";

export default function Wordmark({ fontSize = 20 }) {
  return (
    <AppText
      role="heading"
      variant="signature"
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * 2.2 }}
    >
      Dear Morrow
    </AppText>
  );
}
