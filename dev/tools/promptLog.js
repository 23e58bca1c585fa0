import { del, get, update } from "idb-keyval";

// The prompts that the stand-in writer has been given, kept across reloads.
const KEY = "dev/prompts";

export function recordPrompt(prompt) {
  return update(KEY, (prompts = []) => [...prompts, prompt]);
}

export async function listPrompts() {
  return (await get(KEY)) ?? [];
}

export function clearPrompts() {
  return del(KEY);
}
