import { ActivityIndicator } from "react-native";
import { useAppearance } from "../../contexts/AppearanceContext";
import AppText from "./AppText";
import Touchable from "./Touchable";

const VARIANTS = {
  primary: { backgroundClass: "bg-accent", color: "onAccent" },
  secondary: { backgroundClass: "bg-well", color: "ink" },
  danger: { backgroundClass: "bg-danger", color: "onAccent" },
  text: { backgroundClass: "", color: "accent" },
  dangerText: { backgroundClass: "", color: "danger" }
};

export default function Button({
  label,
  variant = "primary",
  isBusy = false,
  disabled = false,
  maxFontSizeMultiplier,
  className = "",
  ...props
}) {
  const { colors } = useAppearance();
  const { backgroundClass, color } = VARIANTS[variant];
  const opacityClass = disabled ? "opacity-50" : "";
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      className={`min-h-11 max-w-full flex-row items-center justify-center gap-2 rounded-sheet px-5 py-2.5 ${backgroundClass} ${opacityClass} ${className}`}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      <AppText
        variant="strong"
        color={color}
        className="shrink text-center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
