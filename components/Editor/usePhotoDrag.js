import { useRef, useState } from "react";
import { Keyboard } from "react-native";
import { useEditorSession } from "../../contexts/EditorContext";
import { useRuntime } from "../../contexts/RuntimeContext";
import { findNearestFrame } from "../../features/editor/pageGeometry";

/** Reorders by dragging: a dropped photo takes the index of the print nearest to the finger. */
export function usePhotoDrag({ measurePrints }) {
  const { haptics } = useRuntime();
  const session = useEditorSession();
  const dragRef = useRef(null);
  // `{ photoId, targetPhotoId }` during a drag.
  const [activeDrag, setActiveDrag] = useState(null);

  /** `touchX` and `touchY` are relative to the print. */
  function startDrag(photoId, touchX, touchY) {
    const frames = [];
    measurePrints((frame) => frames.push(frame));
    dragRef.current = { photoId, targetPhotoId: photoId, frames, touchX, touchY };
    setActiveDrag({ photoId, targetPhotoId: photoId });
    haptics.playImpact();
  }

  function moveDrag(translationX, translationY) {
    const drag = dragRef.current;
    const origin = drag?.frames.find((frame) => frame.photoId === drag.photoId);
    if (!origin) return;
    const { photoId: targetPhotoId } = findNearestFrame(drag.frames, {
      x: origin.left + drag.touchX + translationX,
      y: origin.top + drag.touchY + translationY
    });
    if (targetPhotoId === drag.targetPhotoId) return;
    drag.targetPhotoId = targetPhotoId;
    setActiveDrag({ photoId: drag.photoId, targetPhotoId });
    haptics.playSelection();
  }

  function endDrag(isDropped) {
    const drag = dragRef.current;
    dragRef.current = null;
    setActiveDrag(null);
    if (!drag || !isDropped) return;
    Keyboard.dismiss();
    session.reorderPhoto(drag.photoId, drag.targetPhotoId);
  }

  return { activeDrag, startDrag, moveDrag, endDrag };
}
