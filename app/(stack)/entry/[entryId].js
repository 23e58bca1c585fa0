import { useLocalSearchParams } from "expo-router";
import { goBack } from "../../../components/common/navigation";
import Screen from "../../../components/common/Screen";
import EntryDetail from "../../../components/Detail/EntryDetail";

export default function EntryScreen() {
  const { entryId, section } = useLocalSearchParams();
  return (
    <Screen>
      <EntryDetail
        key={entryId}
        entryId={entryId}
        startsAtLetter={section === "letter"}
        onClose={goBack}
      />
    </Screen>
  );
}
