import { hasExhaustedAttempts, isDelivered } from "../../features/letters/letterState";

const BADGES = {
  unread: { icon: "email", color: "accent", label: "new letter" },
  read: { icon: "email-open-outline", color: "inkSoft", label: "has a letter" },
  waiting: { icon: "email-fast-outline", color: "inkSoft", label: "letter on its way" },
  failed: { icon: "email-alert-outline", color: "danger", label: "letter not written" }
};

export function getLetterBadge(letter) {
  if (!letter) return null;
  if (isDelivered(letter)) return letter.readAt ? BADGES.read : BADGES.unread;
  return hasExhaustedAttempts(letter) ? BADGES.failed : BADGES.waiting;
}
