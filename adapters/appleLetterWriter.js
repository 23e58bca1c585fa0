import { Platform, TurboModuleRegistry } from "react-native";
import { MAX_RESPONSE_TOKENS, splitPrompt } from "../features/letters/letterWriter";

// Without topP or topK the library samples greedily, and every letter would read alike.
const GENERATION_OPTIONS = { temperature: 0.8, topP: 0.9, maxTokens: MAX_RESPONSE_TOKENS };

// The package throws on import without its native module, and Metro treats that as fatal.
function loadModel() {
  if (Platform.OS === "ios" && TurboModuleRegistry.get("NativeAppleLLM")) {
    return require("@react-native-ai/apple").AppleFoundationModels;
  }
  return null;
}

function isSupported() {
  return loadModel()?.isAvailable() ?? false;
}

async function generateText(prompt) {
  const { instructions, material } = splitPrompt(prompt);
  const messages = [
    { role: "system", content: instructions },
    { role: "user", content: material }
  ];
  const parts = await loadModel().generateText(messages, GENERATION_OPTIONS);
  return parts
    .filter((part) => part.type === "text")
    .map((part) => part.text)
    .join("");
}

/** The LetterWriter on Apple's on-device model. It reports unsupported on Android. */
export const appleLetterWriter = { isSupported, write: generateText };
