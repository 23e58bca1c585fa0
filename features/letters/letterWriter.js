/**
 * The LetterWriter interface. An entry point may hand one in as `services.letterWriter`.
 *
 * isSupported(): boolean, or a promise of one. It may change between calls.
 * write(prompt): a promise of the generated text. It rejects when generation fails or is refused.
 *
 * A `prompt` is one string: the instructions, MATERIAL_SEPARATOR, the material and a last line
 * that repeats the language.
 */

const CONTEXT_TOKENS = 4096;
// Covers the model's own message framing.
const RESERVED_TOKENS = 96;

export const MAX_RESPONSE_TOKENS = 700;
export const MAX_PROMPT_TOKENS = CONTEXT_TOKENS - RESERVED_TOKENS - MAX_RESPONSE_TOKENS;

export const MATERIAL_SEPARATOR = "\n\n<material>\n";

/** For a model that accepts instructions apart from its input. */
export function splitPrompt(prompt) {
  const separatorIndex = prompt.indexOf(MATERIAL_SEPARATOR);
  return {
    instructions: prompt.slice(0, separatorIndex),
    material: prompt.slice(separatorIndex).trimStart()
  };
}
