import { View } from "react-native";
import AppText from "./AppText";
import Button from "./Button";
import Stamp from "./Stamp";

// Keeps a last word from standing alone on its line.
const BALANCED_LINE_PROPS = { textBreakStrategy: "balanced", lineBreakStrategyIOS: "push-out" };

/** A stamp, a line and an optional Button (`action`), for an empty or error state. */
export default function InlineMessage({
  icon,
  tint = "rose",
  title,
  message,
  action,
  className = ""
}) {
  return (
    <View className={`items-center gap-4 px-7 ${className}`}>
      {icon && <Stamp icon={icon} tint={tint} width={56} rotation={-5} />}
      <AppText role="heading" variant="lead" className="text-center" {...BALANCED_LINE_PROPS}>
        {title}
      </AppText>
      {message && (
        <AppText variant="secondary" className="-mt-2 text-center" {...BALANCED_LINE_PROPS}>
          {message}
        </AppText>
      )}
      {action && <Button {...action} />}
    </View>
  );
}
