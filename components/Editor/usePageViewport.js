import { useEffect, useState } from "react";
import { useEditorSession } from "../../contexts/EditorContext";
import { computeRevealOffset, isFrameInView } from "../../features/editor/pageGeometry";

function createPageViewport({ getState, selectPhoto }) {
  const printViews = new Map();
  const viewport = { top: 0, height: 0 };
  let scrollView = null;
  let contentView = null;
  // Null from a change of layout until the photo has been measured and scrolled to.
  let selectedFrame = null;

  function measureFrame(view, onMeasured) {
    if (!view || !contentView) return;
    view.measureLayout(contentView, (left, top, width, height) =>
      onMeasured({ left, top, width, height })
    );
  }

  function revealFrame(frame) {
    const y = computeRevealOffset(frame, viewport);
    // An animation towards a frame that is out of view would deselect it on the way.
    if (y !== viewport.top) scrollView?.scrollTo({ y, animated: isFrameInView(frame, viewport) });
  }

  function revealSelectedPhoto() {
    selectedFrame = null;
    if (!getState().selectedPhotoId) return;
    requestAnimationFrame(() =>
      measureFrame(printViews.get(getState().selectedPhotoId), (frame) => {
        revealFrame(frame);
        selectedFrame = frame;
      })
    );
  }

  function handleScroll(event) {
    viewport.top = event.nativeEvent.contentOffset.y;
    if (!selectedFrame || !getState().selectedPhotoId) return;
    if (!isFrameInView(selectedFrame, viewport)) selectPhoto(null);
  }

  function handleLayout(event) {
    viewport.height = event.nativeEvent.layout.height;
    revealSelectedPhoto();
  }

  return {
    setScrollView(view) {
      scrollView = view;
    },
    setContentView(view) {
      contentView = view;
    },
    setPrintView(photoId, view) {
      if (view) printViews.set(photoId, view);
      else printViews.delete(photoId);
    },
    /** Calls `onMeasured({ photoId, ...frame })` for each print. */
    measurePrints: (onMeasured) =>
      printViews.forEach((view, photoId) =>
        measureFrame(view, (frame) => onMeasured({ photoId, ...frame }))
      ),
    /** Shows the bottom edge of `view` with `margin` on either side of it. */
    revealBottomEdge: (view, margin) =>
      measureFrame(view, ({ top, height }) =>
        revealFrame({ top: top + height - margin, height: 2 * margin })
      ),
    revealSelectedPhoto,
    handleScroll,
    handleLayout
  };
}

/**
 * Keeps the selected photo in view, so that its controls never act on a photo that cannot be seen:
 * the page scrolls to a photo that is selected or moved, and scrolling away deselects it.
 */
export function usePageViewport() {
  const session = useEditorSession();
  const [pageViewport] = useState(() => createPageViewport(session));

  useEffect(() => {
    let previous = session.getState();
    return session.subscribe((state) => {
      const hasChanged =
        state.selectedPhotoId !== previous.selectedPhotoId ||
        state.draft.fields.photos !== previous.draft.fields.photos;
      previous = state;
      if (hasChanged) pageViewport.revealSelectedPhoto();
    });
  }, [session, pageViewport]);

  return pageViewport;
}
