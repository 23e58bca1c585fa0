import { FIXED_COLORS, THEMES } from "../../constants/themes";
import { formatPercent } from "../../utils/geometry";
import { PRINT_EDGE, PRINT_GAP } from "../photos/photoLayout";
import { PAGE_MARGINS, PAGE_SIZE, TEXT_HEIGHT, TEXT_WIDTH } from "./pageGeometry";

/** A book is printed in dark ink on light paper, whatever the app's theme. */
export const BOOK_THEME = THEMES.cream;

const { colors, tints } = BOOK_THEME;
const LINE_HEIGHT = 19;
// With two orphans and two widows, a paragraph of three lines cannot be split.
const UNBREAKABLE_HEIGHT = 3 * LINE_HEIGHT + 1;
// A cover as tall as the text area could be rounded onto a second page.
const COVER_HEIGHT = TEXT_HEIGHT - 4;

// Lengths across the page are percentages, because iOS prints a CSS point larger than Android.

const { top, right, bottom, left } = PAGE_MARGINS;

const PAGE_RULES = `
@page {
  size: ${PAGE_SIZE.width}pt ${PAGE_SIZE.height}pt;
  margin: ${top}pt ${right}pt ${bottom}pt ${left}pt;
  background: ${colors.sheet};
}`;

function buildBookPageRules(fonts) {
  return `
@page { @bottom-center { content: counter(page); color: ${colors.inkSoft}; ${fonts.formatFont("regular", 9)} } }
@page :first { margin: 0; background: ${tints.mint}; @bottom-center { content: none; } }
.cover { height: 100vh; padding: 0; }`;
}

function buildCoverRules({ formatFont }) {
  return `
.cover { position: relative; padding-top: ${formatPercent(COVER_HEIGHT / TEXT_WIDTH)}; background: ${tints.mint}; }
.cover-frame {
  position: absolute; top: 24pt; right: 24pt; bottom: 24pt; left: 24pt; padding: 0 16pt;
  display: flex; flex-direction: column; align-items: center; justify-content: center;
  border: 0.75pt solid ${colors.onTint}55; text-align: center;
}
.stamp { width: 52pt; height: 65pt; transform: rotate(-4deg); }
.cover h1 { margin-top: 20pt; ${formatFont("semibold", 44)} line-height: 62pt; }
.subtitle { margin-top: 10pt; ${formatFont("handwriting", 25)} line-height: 32pt; }
.volume { margin-top: 8pt; ${formatFont("italic", 12)} }
.wordmark { margin-top: 66pt; ${formatFont("signature", 15)} line-height: 34pt; }
.ink-line { fill: none; stroke: ${colors.onTint}; stroke-width: 1.8; stroke-linecap: round; }`;
}

// WebKit ignores "break-after: avoid", so a header reserves the lines that must stay with it.
function buildEntryRules({ formatFont }) {
  return `
.month { break-before: page; }
.month h2 { padding: 26pt 0 8pt; color: ${colors.accent}; text-align: center; ${formatFont("handwriting", 42)} line-height: 52pt; }
.month article { margin-top: 18pt; }
.opening { break-inside: avoid; }
.opening.before-text { padding-bottom: ${UNBREAKABLE_HEIGHT}pt; margin-bottom: -${UNBREAKABLE_HEIGHT}pt; }
header { display: flex; align-items: center; padding-bottom: 4pt; }
header div { flex: 1; min-width: 0; }
.date { color: ${colors.inkSoft}; ${formatFont("handwriting", 18)} line-height: 24pt; }
h3 { ${formatFont("semibold", 16)} line-height: 24pt; }
.seal { width: 31pt; height: 31pt; margin-left: 10pt; }
.text { white-space: pre-wrap; unicode-bidi: plaintext; text-align: start; orphans: 2; widows: 2; }
p.text + p.text { margin-top: 8pt; }
.photos { margin: 0 auto; display: flex; align-items: flex-start; padding: ${formatPercent(PRINT_GAP / 2)} 0; break-inside: avoid; }
.text + .photos, .photos + .text, .opening:not(.before-text) + .text { margin-top: 4pt; }
.print { position: relative; flex: none; }
.print img {
  position: absolute; top: 0; left: 0; width: 100%; height: 100%; object-fit: cover;
  padding: ${PRINT_EDGE * TEXT_WIDTH}pt; background: ${FIXED_COLORS.highlight};
  border: 0.75pt solid ${colors.line}; border-radius: 2pt;
}`;
}

function buildLetterRules({ formatFont }) {
  return `
.letter { margin-top: 12pt; border: 0.75pt solid ${colors.line}; break-inside: avoid; }
.airmail { display: block; width: 100%; }
.letter-body { padding: 14pt 16pt 4pt; ${formatFont("italic", 10.5)} line-height: 16.5pt; }
.signature { color: ${colors.accent}; text-align: right; ${formatFont("signature", 14)} line-height: 34pt; }`;
}

/** `fonts` comes from loadBookFonts. Without `supportsPageRules`, the printer sets the margins. */
export function buildStyleSheet({ fonts, hasCover, supportsPageRules }) {
  const rules = [
    fonts.fontFaceRules,
    `* { margin: 0; box-sizing: border-box; -webkit-print-color-adjust: exact; }`,
    `html { -webkit-text-size-adjust: none; }`,
    `body { color: ${colors.ink}; overflow-wrap: break-word; ${fonts.formatFont("regular", 12)} line-height: ${LINE_HEIGHT}pt; }`,
    buildCoverRules(fonts),
    buildEntryRules(fonts),
    buildLetterRules(fonts),
    supportsPageRules && PAGE_RULES,
    supportsPageRules && hasCover && buildBookPageRules(fonts)
  ];
  return rules.filter(Boolean).join("\n");
}
