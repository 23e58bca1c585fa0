import { toMonthKey } from "../../utils/dates";
import { formatPercent } from "../../utils/geometry";
import { computePhotoLayout } from "../photos/photoLayout";
import { renderAirmailEdge, renderSeal, renderStamp } from "./bookArtwork";
import { groupByDate } from "./bookEntries";
import { buildStyleSheet } from "./bookStyles";
import { describeRange, isWithinOneYear } from "./dateRange";
import { html, trustHtml } from "./html";

// iOS prints in a web view with scripts on. This keeps it from running any or using the network.
const CONTENT_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

// In text widths. A taller row would not fit on one sheet with a month's name, a date and a title.
const MAX_ROW_HEIGHT = 0.85;

function renderText(text) {
  const paragraphs = text
    .trimEnd()
    .split(/\n\s*\n/)
    .filter((paragraph) => paragraph.trim());
  return paragraphs.map((paragraph) => html`<p class="text">${paragraph}</p>`);
}

function renderPhotoRow(prints) {
  const cells = prints.map(({ photo, left, width, height }, index) => {
    const previousRight = index > 0 ? prints[index - 1].left + prints[index - 1].width : 0;
    const style = `margin-left: ${formatPercent(left - previousRight)}; width: ${formatPercent(width)}; padding-top: ${formatPercent(height)}`;
    const source = trustHtml(`data:image/jpeg;base64,${photo.base64}`);
    return html`<div class="print" style="${style}"><img src="${source}" /></div>`;
  });
  const width = formatPercent(Math.min(1, MAX_ROW_HEIGHT / prints[0].height));
  return html`<div class="photos" style="width: ${width}">${cells}</div>`;
}

function renderLetter({ body, penPalName }) {
  return html`<aside class="letter">
    ${renderAirmailEdge()}
    <div class="letter-body">
      ${renderText(body)}
      <p class="signature">${penPalName}</p>
    </div>
  </aside>`;
}

/** The opening is never split from what follows: a row of photos, or the first lines of text. */
function renderEntry({ entry, photos, letter }, formatDate) {
  const renderPhotos = (position) => computePhotoLayout(photos, position).rows.map(renderPhotoRow);
  const rowsAbove = renderPhotos("above");
  const paragraphs = renderText(entry.body);
  const blocks = [...rowsAbove, ...paragraphs, ...renderPhotos("below")];
  const startsWithText = rowsAbove.length === 0 && paragraphs.length > 0;
  const openingBlockCount = startsWithText ? 0 : 1;
  return html`<article>
    <div class="opening ${startsWithText && "before-text"}">
      <header>
        <div>
          <p class="date">${formatDate(entry.entryDate)}</p>
          ${entry.title && html`<h3 class="text">${entry.title}</h3>`}
        </div>
        ${entry.mood && renderSeal(entry.mood)}
      </header>
      ${blocks.slice(0, openingBlockCount)}
    </div>
    ${blocks.slice(openingBlockCount)} ${letter && renderLetter(letter)}
  </article>`;
}

function renderCover({ title, subtitle }, volumeNumber) {
  return html`<section class="cover">
    <div class="cover-frame">
      ${renderStamp()}
      <h1>${title}</h1>
      <p class="subtitle">${subtitle}</p>
      ${volumeNumber && html`<p class="volume">Volume ${volumeNumber}</p>`}
      <p class="wordmark">Dear Morrow</p>
    </div>
  </section>`;
}

function renderDocument({ title, styleSheet, content }) {
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${trustHtml(`<style>${styleSheet}</style>`)}
      </head>
      <body>
        ${content}
      </body>
    </html>`.source;
}

/** A cover, then each month from a new page. Each photo of `bookEntries` carries its `base64`. */
export function renderVolume(
  { bookEntries, range, number },
  { fonts, supportsPageRules, dateFormatter }
) {
  const { formatMonth, formatMonthAndYear, formatLongDateWithWeekday } = dateFormatter;
  const description = describeRange(range, dateFormatter);
  const formatHeading = isWithinOneYear(range) ? formatMonth : formatMonthAndYear;
  const months = groupByDate(bookEntries, "month").map(
    (monthEntries) =>
      html`<section class="month">
        <h2>${formatHeading(toMonthKey(monthEntries[0].entry.entryDate))}</h2>
        ${monthEntries.map((bookEntry) => renderEntry(bookEntry, formatLongDateWithWeekday))}
      </section>`
  );
  const styleSheet = buildStyleSheet({ fonts, supportsPageRules, hasCover: true });
  return renderDocument({
    title: description.label,
    styleSheet,
    content: [renderCover(description, number), months]
  });
}

export function renderSingleEntry(
  { bookEntries: [bookEntry] },
  { fonts, supportsPageRules, dateFormatter }
) {
  const { formatFullDate } = dateFormatter;
  const title = formatFullDate(bookEntry.entry.entryDate);
  const styleSheet = buildStyleSheet({ fonts, supportsPageRules, hasCover: false });
  return renderDocument({ title, styleSheet, content: renderEntry(bookEntry, formatFullDate) });
}
