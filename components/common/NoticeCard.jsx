import Card from "./Card";
import Icon from "./Icon";
import IconAction from "./IconAction";
import StampedText from "./StampedText";
import Touchable from "./Touchable";

/** A StampedText on a card that opens something. */
export default function NoticeCard({ onPress, onDismiss, ...content }) {
  return (
    <Card className="mb-3 flex-row items-center pr-2">
      <Touchable className="flex-1 flex-row items-center gap-3 py-2.5 pl-4" onPress={onPress}>
        <StampedText {...content} />
        {!onDismiss && <Icon name="chevron-right" size={22} />}
      </Touchable>
      {onDismiss && <IconAction icon="close" size={20} label="Dismiss" onPress={onDismiss} />}
    </Card>
  );
}
