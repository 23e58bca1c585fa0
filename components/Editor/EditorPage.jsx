import { useRef } from "react";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { MAX_BODY_LENGTH, MAX_TITLE_LENGTH } from "../../constants/limits";
import { useAppearance } from "../../contexts/AppearanceContext";
import { useEditorState } from "../../contexts/EditorContext";
import { useLineMetrics } from "../../contexts/useLineMetrics";
import { useLockState } from "../../contexts/useLockState";
import AppText from "../common/AppText";
import PaperScrollView from "../Paper/PaperScrollView";
import RuledArea from "../Paper/RuledArea";
import Sheet from "../Paper/Sheet";
import DraftTextInput from "./DraftTextInput";
import LengthCounter from "./LengthCounter";

const CONTENT_STYLE = { flexGrow: 1 };
const TITLE_STYLE = { fontSize: 23, lineHeight: 34 };

/** The sheet that is written on. `toolbarHeight` is the gap between it and the keyboard. */
export default function EditorPage({ keyboardHeight, toolbarHeight, footer }) {
  const { paper } = useAppearance();
  const { fontSize, lineHeight, linePitch, inputShift } = useLineMetrics();
  const isNew = useEditorState((state) => state.draft.isNew);
  // A link can open the Editor behind the lock screen, where it must not raise the keyboard.
  const { isLocked } = useLockState();
  const bodyRef = useRef(null);

  return (
    <Sheet texture={paper.texture} className="flex-1">
      <PaperScrollView
        as={KeyboardAwareScrollView}
        testID="editor-scroll"
        bottomOffset={toolbarHeight + linePitch * 1.5}
        // The sheet already ends above the keyboard, so three lines of inset replace its height.
        extraKeyboardSpace={linePitch * 3 - keyboardHeight}
        // The page stays where the writer left it instead of scrolling back.
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      >
        <View className="grow p-[22px]">
          <DraftTextInput
            fieldName="title"
            aria-label="Title"
            placeholder="Title, if you like"
            face="semibold"
            style={TITLE_STYLE}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => bodyRef.current.focus()}
          />
          <LengthCounter fieldName="title" maxLength={MAX_TITLE_LENGTH} className="pt-1" />
          <AppText variant="handwriting" className="pb-0.5 pt-2">
            Dear future me,
          </AppText>
          <RuledArea className="grow">
            <DraftTextInput
              ref={bodyRef}
              fieldName="body"
              aria-label="Entry text"
              autoFocus={isNew && !isLocked}
              allowFontScaling={false}
              className="grow"
              style={{ fontSize, lineHeight, top: inputShift, minHeight: linePitch * 2 }}
            />
          </RuledArea>
        </View>
        {footer}
      </PaperScrollView>
      <LengthCounter fieldName="body" maxLength={MAX_BODY_LENGTH} className="px-6 pb-1.5" />
    </Sheet>
  );
}
