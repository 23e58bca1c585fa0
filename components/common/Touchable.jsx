import { Pressable } from "react-native";

/** The base of every control: a Pressable with a role and pressed feedback. */
export default function Touchable({
  role = "button",
  feedbackClassName = "active:opacity-60",
  className = "",
  ...props
}) {
  return <Pressable role={role} className={`${feedbackClassName} ${className}`} {...props} />;
}
