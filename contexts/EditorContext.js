import { createContext, useContext, useEffect, useState } from "react";
import { DRAFT_AUTOSAVE_INTERVAL_MS } from "../constants/limits";
import { useObservable, useRuntime } from "./RuntimeContext";
import { useAppStateChange } from "./useAppStateChange";

const TYPING_PAUSE_MS = 1000;

const EditorContext = createContext(null);

/** Owns one editor session and stores its draft: after a pause, on an interval and on leaving. */
export function EditorProvider({ target, children }) {
  const { openEditorSession } = useRuntime();
  const [session] = useState(() => openEditorSession(target));

  useEffect(() => {
    const intervalId = setInterval(session.storeDraft, DRAFT_AUTOSAVE_INTERVAL_MS);
    let pauseTimerId;
    let latestFields = session.getFields();
    const unsubscribe = session.subscribe(({ draft }) => {
      if (draft.fields === latestFields) return;
      latestFields = draft.fields;
      clearTimeout(pauseTimerId);
      pauseTimerId = setTimeout(session.storeDraft, TYPING_PAUSE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(pauseTimerId);
      clearInterval(intervalId);
      session.interruptSession();
    };
  }, [session]);

  useAppStateChange((appState) => {
    if (appState !== "active") session.storeDraft();
  });

  return <EditorContext value={session}>{children}</EditorContext>;
}

export function useEditorSession() {
  return useContext(EditorContext);
}

export function useEditorState(selectValue) {
  return useObservable(useEditorSession(), selectValue);
}

export function useDraftField(fieldName) {
  return useEditorState((state) => state.draft.fields[fieldName]);
}
