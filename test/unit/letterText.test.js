import { formatLetterBody, getClosingQuestion } from "../../features/letters/letterText";

test("a long letter is cut at the last sentence end within 250 words", () => {
  const sentence = "This sentence has exactly seven short words. ";

  expect(formatLetterBody(sentence.repeat(50), "Fern")).toBe(sentence.repeat(35).trim());
});

test("a long Japanese letter is cut at the last sentence end within 500 characters", () => {
  const sentence = "今日はいい天気ですね。";

  expect(formatLetterBody(sentence.repeat(80), "Fern")).toBe(sentence.repeat(45));
});

test("a letter without a sentence end is cut at 250 words", () => {
  expect(formatLetterBody("word ".repeat(400), "Fern").split(" ")).toHaveLength(250);
});

test("Markdown is removed", () => {
  expect(formatLetterBody("# Hello\n\n\n**Soup** is *good*.", "Fern")).toBe(
    "Hello\n\nSoup is good."
  );
});

test.each([
  ["Rest well.\n\nFern", "Rest well."],
  ["Rest well. — Fern 🌿", "Rest well."],
  ["Rest well.\n\nWarmly,\nFern", "Rest well.\n\nWarmly,"],
  ["Rest well.\n\nWarmly, [Your Name]", "Rest well.\n\nWarmly,"],
  ["Do water the fern.", "Do water the fern."],
  ["It's me, Fern.\n\nFern", "It's me, Fern."],
  ["Moss, ivy, fern.", "Moss, ivy, fern."]
])("the signature rule turns %j into %j", (generatedText, expectedBody) => {
  expect(formatLetterBody(generatedText, "Fern")).toBe(expectedBody);
});

test("a name with pattern characters is matched literally", () => {
  expect(formatLetterBody("Hello.\nDr. (Moss)-*", "Dr. (Moss)-*")).toBe("Hello.");
});

test.each([
  ["Really? I am glad. What came next?\n\nYours,", "What came next?"],
  ["Dear you,\n\nHow was the soup?", "How was the soup?"],
  ["Good. Did Dr. Rao ring back?", "Did Dr. Rao ring back?"],
  ["よかったですね。明日は何をしますか？", "明日は何をしますか？"],
  ["よかったですね。明日は何をしますか。", "明日は何をしますか。"],
  ["Good. Will you go at 7 a.m. or later?", "Will you go at 7 a.m. or later?"],
  ["Good. How was it?🌻", "How was it?"],
  ["Sleep well.", ""]
])("the closing question of %j is %j", (letterBody, expectedQuestion) => {
  expect(getClosingQuestion(letterBody)).toBe(expectedQuestion);
});
