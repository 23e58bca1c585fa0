import { MOOD_LABELS } from "../../constants/moods";
import { SEAL_FACES, SEAL_OUTLINE, SEAL_RING, SEAL_VIEW_BOX } from "../../constants/sealShape";
import { STAMP_FRAME, STAMP_HEIGHT, STAMP_OUTLINE, STAMP_WIDTH } from "../../constants/stampShape";
import { FIXED_COLORS } from "../../constants/themes";
import { BOOK_THEME } from "./bookStyles";
import { html } from "./html";

const { colors, moodColors, tints } = BOOK_THEME;

// Drawn here, because the icon font would add 1.7 MB to every book.
const QUILL_VANE =
  "M34 17.5C24 19 17.5 26 17.3 36.3C20 31 23.5 26.5 28.5 22.8C24.5 27 21.2 31.5 18.8 36.8q5.2-.4 8-4.3l-2.6-.3q4.8-1.2 6.4-5l-2.2 0Q33.4 24.5 34 17.5z";
const QUILL_SHAFT = "M18.4 35.8L15.4 42.5";

export function renderSeal(mood) {
  const face = SEAL_FACES[mood];
  return html`<svg
    class="seal"
    viewBox="${SEAL_VIEW_BOX}"
    role="img"
    aria-label="${MOOD_LABELS[mood]}"
  >
    <path d="${SEAL_OUTLINE}" fill="${moodColors[mood]}" />
    <path d="${SEAL_RING}" fill="none" stroke="${FIXED_COLORS.shade}" stroke-opacity="0.09" />
    <path class="ink-line" d="${face.stroke}" />
    ${face.fill && html`<path d="${face.fill}" fill="${colors.onTint}" />`}
  </svg>`;
}

export function renderStamp() {
  return html`<svg class="stamp" viewBox="0 0 ${STAMP_WIDTH} ${STAMP_HEIGHT}">
    <path d="${STAMP_OUTLINE}" fill="${tints.rose}" />
    <path d="${STAMP_FRAME}" fill="none" stroke="${colors.onTint}" stroke-opacity="0.35" />
    <path d="${QUILL_VANE}" fill="${colors.onTint}" />
    <path class="ink-line" d="${QUILL_SHAFT}" />
  </svg>`;
}

export function renderAirmailEdge() {
  return html`<svg class="airmail" viewBox="0 0 340 5">
    <g transform="skewX(-35)" stroke-width="5" stroke-dasharray="14 36">
      <path d="M0 2.5H345" stroke="${colors.accent}" stroke-opacity="0.8" />
      <path d="M25 2.5H345" stroke="${tints.sky}" />
    </g>
  </svg>`;
}
