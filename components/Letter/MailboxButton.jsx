import { router } from "expo-router";
import { View } from "react-native";
import { useCanRequestLetters, useMailbox } from "../../contexts/useLetters";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Touchable from "../common/Touchable";

const MAX_BADGE_COUNT = 99;

export default function MailboxButton() {
  const hasLetters = useMailbox((state) => state.hasLetters);
  const unreadCount = useMailbox((state) => state.unreadLetters.length);
  // Until then the count is only a lower bound, so the badge has no number.
  const isComplete = useMailbox((state) => state.isComplete);
  if (!useCanRequestLetters() && !hasLetters) return null;

  const unreadLabel = isComplete ? `${unreadCount} unread` : "unread letters";
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `Mailbox, ${unreadLabel}` : "Mailbox"}
      className="h-11 w-11 items-center justify-center rounded-full"
      onPress={() => router.navigate("/letters")}
    >
      <Icon name="email-outline" />
      {unreadCount > 0 && (
        <View className="absolute right-0 top-1 h-[18px] min-w-[18px] items-center rounded-full bg-accent px-1">
          {isComplete && (
            <AppText variant="label" face="semibold" color="onAccent" allowFontScaling={false}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </AppText>
          )}
        </View>
      )}
    </Touchable>
  );
}
