/** `ruling` is drawn under the text at its line pitch; `texture` covers the whole sheet. */
export const PAPERS = {
  plain: { label: "Plain", ruling: null, texture: null },
  ruled: { label: "Ruled", ruling: "lines", texture: null },
  dotted: { label: "Dotted", ruling: "dots", texture: null },
  grid: { label: "Grid", ruling: "grid", texture: null },
  linen: { label: "Linen", ruling: null, texture: "linen" },
  laid: { label: "Laid", ruling: null, texture: "laid" }
};

export const PAPER_NAMES = Object.keys(PAPERS);
