/** A `ruling` follows the text's line pitch, and a `texture` does not. */
export const PAPERS = {
  plain: { label: "Plain", ruling: null, texture: null },
  ruled: { label: "Ruled", ruling: "lines", texture: null },
  dotted: { label: "Dotted", ruling: "dots", texture: null },
  grid: { label: "Grid", ruling: "grid", texture: null },
  linen: { label: "Linen", ruling: null, texture: "linen" },
  laid: { label: "Laid", ruling: null, texture: "laid" }
};

export const PAPER_NAMES = Object.keys(PAPERS);

/** A middle brown, which darkens light paper and lightens dark paper. */
export const PAPER_FIBER_COLOR = "#8C7662";
export const PRINT_SHADOW = "0px 1px 4px rgba(42, 26, 14, 0.22)";
export const SHEET_PADDING = 22;
