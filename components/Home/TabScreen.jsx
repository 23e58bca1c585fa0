import { router } from "expo-router";
import { View } from "react-native";
import { TAB_HEADER_HEIGHTS } from "../../constants/layout";
import { useWindowLayout } from "../../contexts/useWindowLayout";
import IconAction from "../common/IconAction";
import Wordmark from "../common/Wordmark";
import MailboxButton from "../Letter/MailboxButton";
import NewEntryButton from "./NewEntryButton";

/** The frame of a tab. On tablets the side rail holds Settings and "New entry". */
export default function TabScreen({ children }) {
  const { isTablet } = useWindowLayout();
  return (
    <View className="flex-1">
      <View
        className="flex-row items-center pl-4 pr-3"
        style={{ height: isTablet ? TAB_HEADER_HEIGHTS.tablet : TAB_HEADER_HEIGHTS.phone }}
      >
        <Wordmark />
        <View className="flex-1" />
        <MailboxButton />
        {!isTablet && (
          <IconAction
            icon="cog-outline"
            label="Settings"
            onPress={() => router.navigate("/settings")}
          />
        )}
      </View>
      {children}
      {!isTablet && <NewEntryButton className="absolute bottom-3.5 right-5" />}
    </View>
  );
}
