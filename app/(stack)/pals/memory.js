import { useLocalSearchParams } from "expo-router";
import LoadingIndicator from "../../../components/common/LoadingIndicator";
import ScrollScreen from "../../../components/common/ScrollScreen";
import MemoryNotes from "../../../components/PenPal/MemoryNotes";
import { useIsStoreComplete, useStoreValue } from "../../../contexts/RuntimeContext";
import { resolvePenPal } from "../../../features/letters/penPals";

export default function MemoryScreen() {
  const { penPalId } = useLocalSearchParams();
  const penPal = useStoreValue((store) => resolvePenPal(store, penPalId));
  const isComplete = useIsStoreComplete();
  return (
    <ScrollScreen title={`What ${penPal.name} remembers`}>
      {isComplete ? <MemoryNotes key={penPal.id} penPal={penPal} /> : <LoadingIndicator />}
    </ScrollScreen>
  );
}
