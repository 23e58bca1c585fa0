import { StyleSheet, View } from "react-native";
import { SHADOWS } from "../../constants/themes";

export default function Card({ className = "", style, ...props }) {
  return (
    <View
      className={`rounded-card border border-line bg-sheet ${className}`}
      style={StyleSheet.flatten([{ boxShadow: SHADOWS.sheet }, style])}
      {...props}
    />
  );
}
