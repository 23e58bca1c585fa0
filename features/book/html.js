import escapeHtml from "escape-html";

class Markup {
  constructor(source) {
    this.source = source;
  }
}

function renderValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(renderValue).join("");
  return value || value === 0 ? escapeHtml(value) : "";
}

/** A template tag that escapes each value, unless it is the result of `html` or `trustHtml`. */
export function html(strings, ...values) {
  return new Markup(strings.map((string, index) => string + renderValue(values[index])).join(""));
}

/** For the app's own CSS and base64 data. Never pass it text that a user or a pen pal wrote. */
export function trustHtml(source) {
  return new Markup(source);
}
