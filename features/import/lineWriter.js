/** Collects text as lines. A requested gap is applied only once more text follows. */
export function createLineWriter() {
  const lines = [];
  let line = "";
  let marker = "";
  let pendingBreakCount = 0;

  function endLine() {
    if (lines.length > 0 && pendingBreakCount > 1) lines.push("");
    lines.push((marker + line).trimEnd());
    line = "";
    marker = "";
    pendingBreakCount = 0;
  }

  function requestBreaks(breakCount) {
    if (line !== "") endLine();
    if (marker === "") pendingBreakCount = Math.max(pendingBreakCount, breakCount);
  }

  return {
    endLine,
    requestBreaks,
    writeText: (text) => (line += line === "" ? text.trimStart() : text),
    /** A list marker, which stays on the line of the text that follows it. */
    addMarker: (indent, text) => (marker = (marker || indent) + text),
    /** An empty bullet is dropped. A number is kept, since "1984." may be all that was meant. */
    endItem() {
      if (/\d/.test(marker)) endLine();
      marker = "";
    },
    endCell: () => (line &&= `${line.trimEnd()} · `),
    countLines: () => lines.length,
    joinLines() {
      requestBreaks(1);
      return lines.join("\n").trim();
    }
  };
}
