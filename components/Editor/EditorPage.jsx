import { useRef, useState } from "react";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "../../constants/limits";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useDraftField, useEditorSession, useEditorState } from "../../contexts/EditorContext";
import { useLineMetrics } from "../../contexts/useLineMetrics";
import Touchable from "../common/Touchable";
import QuestionSlip from "../Letter/QuestionSlip";
import PageLayout from "../Page/PageLayout";
import PaperScrollView from "../Paper/PaperScrollView";
import Sheet from "../Paper/Sheet";
import BodyInput from "./BodyInput";
import DateSuggestion from "./DateSuggestion";
import EditorPhotos from "./EditorPhotos";
import LengthCounter from "./LengthCounter";
import TitleInput from "./TitleInput";
import { usePageViewport } from "./usePageViewport";
import { usePhotoDrag } from "./usePhotoDrag";

const CONTENT_STYLE = { flexGrow: 1 };

function selectHasPhotosBelow(state) {
  return state.draft.fields.photos.some((photo) => photo.position === "below");
}

/** The sheet that is written on. `toolbarHeight` is the gap between it and the keyboard. */
export default function EditorPage({ keyboardHeight, toolbarHeight, footer }) {
  const { paper } = useAppearance();
  const { linePitch } = useLineMetrics();
  const session = useEditorSession();
  const answeredLetterId = useDraftField("answeredLetterId");
  const hasPhotosBelow = useEditorState(selectHasPhotosBelow);
  const pageViewport = usePageViewport();
  const photoDrag = usePhotoDrag(pageViewport);
  const { setScrollView, setContentView, handleScroll } = pageViewport;
  const bodyRef = useRef(null);
  const isTouchedRef = useRef(false);
  const [openedFields] = useState(session.getFields);
  const focusBody = () => bodyRef.current.focus();

  function handleLayout(event) {
    pageViewport.handleLayout(event);
    // The tools and the keyboard resize the sheet after it opens, while the caret is at the end.
    const isAsOpened =
      !isTouchedRef.current &&
      !session.getState().selectedPhotoId &&
      session.getFields() === openedFields;
    if (isAsOpened) pageViewport.revealBottomEdge(bodyRef.current, 2 * linePitch);
  }

  function handleTouchStart() {
    isTouchedRef.current = true;
  }

  const header = (
    <>
      {answeredLetterId && (
        <QuestionSlip
          letterId={answeredLetterId}
          onDismiss={() => session.updateFields({ answeredLetterId: null })}
        />
      )}
      <DateSuggestion />
      <TitleInput onSubmit={focusBody} />
      <LengthCounter fieldName="title" maxLength={MAX_TITLE_LENGTH} className="pt-1" />
      <EditorPhotos position="above" pageViewport={pageViewport} photoDrag={photoDrag} />
    </>
  );
  const photosBelow = hasPhotosBelow && (
    <>
      <EditorPhotos position="below" pageViewport={pageViewport} photoDrag={photoDrag} />
      <Touchable aria-hidden role="none" tabIndex={-1} className="grow" onPress={focusBody} />
    </>
  );

  return (
    <Sheet texture={paper.texture} className="flex-1">
      <PaperScrollView
        as={KeyboardAwareScrollView}
        ref={setScrollView}
        testID="editor-scroll"
        bottomOffset={toolbarHeight + linePitch * 1.5}
        // The sheet already ends above the keyboard, so three lines of inset replace its height.
        extraKeyboardSpace={linePitch * 3 - keyboardHeight}
        // The page stays where the writer left it instead of scrolling back.
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
        scrollEnabled={!photoDrag.activeDrag}
        contentContainerStyle={CONTENT_STYLE}
        onLayout={handleLayout}
        onScroll={handleScroll}
        onTouchStart={handleTouchStart}
      >
        <PageLayout ref={setContentView} header={header} footer={photosBelow}>
          <BodyInput ref={bodyRef} fillsSheet={!hasPhotosBelow} />
        </PageLayout>
        {footer}
      </PaperScrollView>
      <LengthCounter fieldName="body" maxLength={MAX_BODY_LENGTH} className="px-6 pb-1.5" />
    </Sheet>
  );
}
