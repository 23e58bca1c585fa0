export const FIXED_LETTER =
  "Thank you for your page. I read it twice, the second time more slowly. It is good of you to " +
  "set a day down while it is still warm, before it can turn into a story.\n\n" +
  "Which part of it would you most like to keep?";

/**
 * A LetterWriter that returns FIXED_LETTER. It reads `flags.isWriterUnsupported`,
 * `flags.writerThrows` and `flags.writerHangs` on each call.
 */
export function createFakeLetterWriter(flags, onPrompt) {
  let endHang = null;

  async function generateText(prompt) {
    onPrompt(prompt);
    if (flags.writerHangs) await new Promise((resolve) => (endHang = resolve));
    if (flags.writerThrows) throw new Error("Injected LetterWriter fault: writerThrows");
    return FIXED_LETTER;
  }

  function isSupported() {
    // The app asks before each run, which is the first chance to see that the flag was cleared.
    if (!flags.writerHangs) endHang?.();
    return !flags.isWriterUnsupported;
  }

  return { isSupported, write: generateText };
}
