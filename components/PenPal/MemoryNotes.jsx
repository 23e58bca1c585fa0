import { useRememberedNotes } from "../../contexts/useLetters";
import { isKept } from "../../features/letters/memory";
import { getPenPalStamp } from "../../features/letters/penPals";
import AppText from "../common/AppText";
import InlineMessage from "../common/InlineMessage";
import SettingsSection from "../common/SettingsSection";
import Sheet from "../Paper/Sheet";
import MemoryNoteRow from "./MemoryNoteRow";

function NoteSection({ title, notes, penPalName }) {
  if (notes.length === 0) return null;
  return (
    <SettingsSection title={title}>
      {notes.map((note) => (
        <MemoryNoteRow key={note.id} note={note} penPalName={penPalName} />
      ))}
    </SettingsSection>
  );
}

export default function MemoryNotes({ penPal }) {
  const notes = useRememberedNotes(penPal.id);
  if (notes.length === 0) {
    return (
      <Sheet texture="laid">
        <InlineMessage
          {...getPenPalStamp(penPal.id)}
          title="Nothing yet."
          message={`After each letter, ${penPal.name} notes one line about your page. You can read those lines here.`}
          className="py-8"
        />
      </Sheet>
    );
  }
  return (
    <>
      <AppText variant="secondary" className="px-3 text-center">
        The latest days, and older ones that mattered. A line fades in time unless you keep it.
      </AppText>
      <NoteSection title="Kept for good" notes={notes.filter(isKept)} penPalName={penPal.name} />
      <NoteSection
        title="For now"
        notes={notes.filter((note) => !isKept(note))}
        penPalName={penPal.name}
      />
    </>
  );
}
