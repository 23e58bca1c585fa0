import Icon from "./Icon";
import Touchable from "./Touchable";

export default function IconAction({ icon, label, color, size, className = "", ...props }) {
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
      {...props}
    >
      <Icon name={icon} color={props.disabled ? "line" : color} size={size} />
    </Touchable>
  );
}
