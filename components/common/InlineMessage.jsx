import { View } from "react-native";
import AppText from "./AppText";
import Button from "./Button";
import Stamp from "./Stamp";

/** A stamp, a line and an optional Button (`action`), for an empty or error state. */
export default function InlineMessage({
  icon,
  tint = "rose",
  mood,
  title,
  message,
  action,
  className = ""
}) {
  return (
    <View className={`items-center gap-4 px-7 ${className}`}>
      {icon && <Stamp icon={icon} tint={tint} mood={mood} width={56} rotation={-5} />}
      <AppText role="heading" variant="lead" className="text-center">
        {title}
      </AppText>
      {message && (
        <AppText variant="secondary" className="-mt-2 text-center">
          {message}
        </AppText>
      )}
      {action && <Button {...action} />}
    </View>
  );
}
