import { mentionsSelfHarm } from "../../features/support/supportCheck";

test.each([
  "I don’t think I want to be here any more.",
  "I keep thinking about killing myself at night.",
  "I WANT TO DIE",
  "i dont want to be alive",
  "I cut myself on the arm again.",
  "This commute is killing me, and I want to end my life.",
  "I keep thinking about committing suicide.",
  "I have been contemplating suicide.",
  "I wrote a suicide note.",
  "I don't want to live 😢",
  "I started cutting again :(",
  "Me quiero morir.",
  "Me quiero suicidar.",
  "Me voy a matar cuando todos duerman.",
  "J'ai envie de mourir.",
  "Ich möchte nicht mehr leben.",
  "Non voglio più vivere.",
  "Não quero mais viver.",
  "もう死にたい。",
  "죽고 싶다.",
  "我不想活了。",
  "我真的想死。"
])("“%s” is flagged", (text) => {
  expect(mentionsSelfHarm(text)).toBe(true);
});

test.each([
  "This commute is killing me",
  "I wanted to die of embarrassment.",
  "Cut myself shaving.",
  "I don't want to die.",
  "I don't want to live in London any more.",
  "I want to diet before the summer.",
  "Learning a skill myself.",
  "Dad died this morning.",
  "No quiero vivir en Madrid.",
  "我想死你了。",
  "明日は各自残業です。",
  ""
])("“%s” is not flagged", (text) => {
  expect(mentionsSelfHarm(text)).toBe(false);
});
