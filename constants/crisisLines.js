/** By region code. Add a line only after checking its number on its operator's own page. */
export const CRISIS_LINES = {
  AU: { name: "Lifeline", phoneNumber: "13 11 14", regionName: "Australia" },
  CA: { name: "9-8-8: Suicide Crisis Helpline", phoneNumber: "988", regionName: "Canada" },
  GB: { name: "Samaritans", phoneNumber: "116 123", regionName: "the UK" },
  US: { name: "988 Suicide & Crisis Lifeline", phoneNumber: "988", regionName: "the United States" }
};
