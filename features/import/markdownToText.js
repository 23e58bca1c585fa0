import MarkdownIt from "markdown-it";
import { isAttachment } from "./fileKinds";
import { convertHtmlToText, escapeStrayBrackets } from "./htmlToText";

const WIKI_LINK_PATTERN = /(!?)\[\[([^[\]|\n]+)(?:\|([^[\]\n]*))?\]\]/g;
// Day One's and Obsidian's ==highlight== and ++underline++.
const EXTRA_EMPHASIS_PATTERN = /(^|\s)(==|\+\+)([^\s=+][^\n=+]*)\2/g;
const TASK_PATTERN = /^( *)• \[([ xX])\] /gm;
const TITLE_PATTERN = /^\s*# +(.*)/;

const ESCAPE_PATTERN = /\\(?=[!-/:-@[\]-`{-~])/g;
const INLINE_MARKUP_PATTERN = /[*_`~[<&|=+](?<!\\.)/;
const BLOCK_MARKUP_PATTERN = /^([-#>:]|\d+[.)]|$)/;
// Fences, tags and hard breaks, which unlike lists and quotes can reach past a blank line.
const SPANNING_MARKUP = ["```", "~~~", "<", "\\\n"];

// The disabled rules would drop "[note]: text" and HTML comments, and treat indented prose as code.
const parser = new MarkdownIt({ html: true, breaks: true }).disable([
  "reference",
  "html_block",
  "code"
]);
parser.renderer.rules.html_inline = (tokens, index) => escapeStrayBrackets(tokens[index].content);
// Keeps the number that was typed. HTML would count on from the first.
parser.renderer.rules.list_item_open = (tokens, index) =>
  tokens[index].info ? `<li value="${tokens[index].info}">` : "<li>";
// Keeps the words on the line of an opening fence, as in "~~~ evening ~~~".
parser.renderer.rules.fence = (tokens, index) => {
  const { info, content } = tokens[index];
  return `<pre>${parser.utils.escapeHtml(`${info.replace(/~/g, "").trim()}\n${content}`)}</pre>`;
};

function replaceWikiLink(_link, embedMark, target, label) {
  return embedMark && isAttachment(target) ? `![](<${target}>)` : label || target;
}

export function parseMarkdown(markdown) {
  const standardMarkdown = markdown
    .replaceAll("\0", "")
    .replace(WIKI_LINK_PATTERN, replaceWikiLink)
    .replace(EXTRA_EMPHASIS_PATTERN, "$1$3");
  const tokens = parser.parse(standardMarkdown, {});
  // The parser discards what is nested deeper than maxNesting, as after a long row of ">".
  if (tokens.some((token) => token.level >= parser.options.maxNesting - 1)) {
    return { text: markdown.trim(), mediaReferences: [] };
  }
  const html = parser.renderer.render(tokens, parser.options, {});
  const { text, mediaReferences } = convertHtmlToText(html, { separatesParagraphs: true });
  const replaceTask = (_task, indent, state) => `${indent}${state === " " ? "☐" : "✓"} `;
  return { text: text.replace(TASK_PATTERN, replaceTask), mediaReferences };
}

function isProseLine(line) {
  const hasLiteralBackslash = line.includes("\\\\") || line.endsWith("\\");
  return !(
    hasLiteralBackslash ||
    BLOCK_MARKUP_PATTERN.test(line) ||
    INLINE_MARKUP_PATTERN.test(line)
  );
}

/** The text of a `paragraph` whose only markup is backslashes, or null. */
function readProse(paragraph) {
  // After a blank line, an indented paragraph may still belong to a list.
  if (/^\s/.test(paragraph)) return null;
  const lines = paragraph
    .trimEnd()
    .split("\n")
    .map((line) => line.trim());
  return lines.every(isProseLine) ? lines.join("\n").replace(ESCAPE_PATTERN, "") : null;
}

/**
 * `{ text, mediaReferences }`, as parseMarkdown gives. Most paragraphs are prose, and those skip the
 * parser, which is slow without a JIT.
 */
export function convertMarkdownToText(markdown) {
  if (SPANNING_MARKUP.some((markup) => markdown.includes(markup))) return parseMarkdown(markdown);
  const blocks = [];
  const markupParagraphs = [];

  function parseMarkupParagraphs() {
    if (markupParagraphs.length === 0) return;
    blocks.push(parseMarkdown(markupParagraphs.splice(0).join("\n\n")));
  }

  for (const paragraph of markdown.replace(/^\n+/, "").split(/\n\n+/).filter(Boolean)) {
    const text = readProse(paragraph);
    if (text === null) {
      markupParagraphs.push(paragraph);
    } else {
      parseMarkupParagraphs();
      blocks.push({ text, mediaReferences: [] });
    }
  }
  parseMarkupParagraphs();

  const texts = blocks.map((block) => block.text).filter(Boolean);
  return {
    text: texts.join("\n\n"),
    mediaReferences: blocks.flatMap((block) => block.mediaReferences)
  };
}

/** Like convertMarkdownToText, with a leading "# " line as the `title`. */
export function convertTitledMarkdown(markdown) {
  const [titleLine, titleMarkdown] = TITLE_PATTERN.exec(markdown) ?? ["", ""];
  const title = convertMarkdownToText(titleMarkdown);
  const body = convertMarkdownToText(markdown.slice(titleLine.length));
  const mediaReferences = [...title.mediaReferences, ...body.mediaReferences];
  return { title: title.text, text: body.text, mediaReferences };
}
