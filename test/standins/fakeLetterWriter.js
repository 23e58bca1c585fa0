export const FIXED_LETTER =
  "Thank you for your page. I read it twice, the second time more slowly. It is good of you to " +
  "set a day down while it is still warm, before it can turn into a story.\n\n" +
  "Which part of it would you most like to keep?";

/**
 * A LetterWriter that returns FIXED_LETTER. It reads `flags.isWriterUnsupported`,
 * `flags.writerThrows` and `flags.writerHangs` on each call.
 */
export function createFakeLetterWriter(flags, onPrompt) {
  async function generateText(prompt) {
    onPrompt(prompt);
    if (flags.writerHangs) await new Promise(() => {});
    if (flags.writerThrows) throw new Error("Injected LetterWriter fault: writerThrows");
    return FIXED_LETTER;
  }
  return { isSupported: () => !flags.isWriterUnsupported, write: generateText };
}
