import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import PenPalForm from "../../../components/PenPal/PenPalForm";
import { useRuntime } from "../../../contexts/RuntimeContext";
import { findPenPal } from "../../../features/letters/penPals";

export default function PenPalFormScreen() {
  const { penPalId, letterId } = useLocalSearchParams();
  const { store } = useRuntime();
  // Read once, so neither sync nor the form's own delete changes the form under the user.
  const [penPal] = useState(() => findPenPal(store, penPalId));
  return <PenPalForm penPal={penPal?.isPreset ? null : penPal} letterId={letterId} />;
}
