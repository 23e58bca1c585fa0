export const MOOD_LABELS = {
  happy: "Happy",
  calm: "Calm",
  grateful: "Grateful",
  loved: "Loved",
  neutral: "Neutral",
  tired: "Tired",
  sad: "Sad",
  angry: "Angry"
};

export const MOODS = Object.keys(MOOD_LABELS);
