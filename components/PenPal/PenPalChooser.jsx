import { router } from "expo-router";
import { View } from "react-native";
import { useRuntime } from "../../contexts/RuntimeContext";
import { usePenPals, useWritingPenPal } from "../../contexts/useLetters";
import { selectPenPal } from "../../features/letters/letterActions";
import Button from "../common/Button";
import Card from "../common/Card";
import IconAction from "../common/IconAction";
import { useWriteErrorHandler } from "../common/useWriteErrorHandler";
import Touchable from "../common/Touchable";
import PenPalSummary from "./PenPalSummary";

/** Chooses the active pal and, when given a waiting `letter`, its writer. */
export default function PenPalChooser({ letter, onDone }) {
  const handleWriteError = useWriteErrorHandler("selectPenPal");
  const { store } = useRuntime();
  const penPals = usePenPals();
  const activeId = useWritingPenPal(letter).id;

  function openForm(params) {
    onDone?.();
    router.navigate({ pathname: "/pals/edit", params });
  }

  function renderPenPal(penPal) {
    const isActive = penPal.id === activeId;
    return (
      <Card key={penPal.id} className="flex-row items-center pr-1.5">
        {isActive && <View className="absolute -inset-px rounded-card border-2 border-accent" />}
        <Touchable
          role="radio"
          aria-checked={isActive}
          className="flex-1 flex-row items-center gap-4 py-3.5 pl-4"
          onPress={() => selectPenPal(store, penPal.id, letter?.id).then(onDone, handleWriteError)}
        >
          <PenPalSummary penPal={penPal} isActive={isActive} />
        </Touchable>
        {!penPal.isPreset && (
          <IconAction
            icon="pencil-outline"
            size={20}
            label={`Edit ${penPal.name}`}
            onPress={() => openForm({ penPalId: penPal.id })}
          />
        )}
      </Card>
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label="Who writes to you" className="gap-3">
        {penPals.map(renderPenPal)}
      </View>
      <Button label="New pal" onPress={() => openForm(letter ? { letterId: letter.id } : {})} />
    </>
  );
}
