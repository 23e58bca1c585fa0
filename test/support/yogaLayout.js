import { screen } from "@testing-library/react-native";
import { Dimensions, StyleSheet } from "react-native";
import { loadYoga } from "yoga-layout/load";

// Lays out the rendered screen with Yoga, the phone's layout engine. Text widths are estimated.

const CHARACTER_WIDTH_EM = 0.5;
const SIZE_PROPERTIES = [
  ...["width", "height", "minWidth", "minHeight", "maxWidth", "maxHeight"],
  ...["flex", "flexGrow", "flexShrink", "flexBasis", "aspectRatio"]
];
// Each keyword property with its setter and the prefix of its Yoga constants.
const KEYWORD_PROPERTIES = {
  alignItems: ["setAlignItems", "ALIGN"],
  alignSelf: ["setAlignSelf", "ALIGN"],
  display: ["setDisplay", "DISPLAY"],
  flexDirection: ["setFlexDirection", "FLEX_DIRECTION"],
  flexWrap: ["setFlexWrap", "WRAP"],
  justifyContent: ["setJustifyContent", "JUSTIFY"],
  overflow: ["setOverflow", "OVERFLOW"],
  position: ["setPositionType", "POSITION_TYPE"]
};
const EDGE_NAMES = ["", "Horizontal", "Vertical", "Top", "Right", "Bottom", "Left"];
const SCROLL_VIEW_STYLE = { flexGrow: 1, flexShrink: 1, overflow: "scroll" };

function readText(element) {
  if (typeof element === "string") return element;
  return element.props.value ?? element.children.map(readText).join("");
}

/** The host views at or under `element`, as `{ label, style, text, children }`. */
function listHostViews(element) {
  if (typeof element.type !== "string") return element.children.flatMap(listHostViews);
  const { type, props } = element;
  const style = StyleSheet.flatten(props.style) ?? {};
  const view = { label: props.accessibilityLabel ?? type, style, children: [] };
  if (type === "Text" || type === "TextInput") return [{ ...view, text: readText(element) }];
  if (type.startsWith("RNSVG")) return [view];

  const children = element.children.flatMap(listHostViews);
  if (type !== "RCTScrollView") return [{ ...view, children }];
  const content = { ...children[0], style: StyleSheet.flatten(props.contentContainerStyle) ?? {} };
  const flexDirection = props.horizontal ? "row" : "column";
  return [
    { ...view, style: { ...SCROLL_VIEW_STYLE, flexDirection, ...style }, children: [content] }
  ];
}

function applyStyle(Yoga, node, style) {
  function callSetter(setterName, ...args) {
    if (args.at(-1) !== undefined) node[setterName](...args);
  }
  for (const name of SIZE_PROPERTIES) {
    callSetter(`set${name[0].toUpperCase()}${name.slice(1)}`, style[name]);
  }
  for (const [name, [setterName, prefix]] of Object.entries(KEYWORD_PROPERTIES)) {
    callSetter(setterName, Yoga[`${prefix}_${style[name]?.replace("-", "_").toUpperCase()}`]);
  }
  for (const edgeName of EDGE_NAMES) {
    const edge = Yoga[`EDGE_${edgeName.toUpperCase() || "ALL"}`];
    callSetter("setMargin", edge, style[`margin${edgeName}`]);
    callSetter("setPadding", edge, style[`padding${edgeName}`]);
    callSetter("setBorder", edge, style[`border${edgeName}Width`]);
    callSetter("setPosition", edge, style[edgeName.toLowerCase() || "inset"]);
  }
  callSetter("setGap", Yoga.GUTTER_COLUMN, style.columnGap ?? style.gap);
  callSetter("setGap", Yoga.GUTTER_ROW, style.rowGap ?? style.gap);
}

function measureText({ text, style: { fontSize = 14, lineHeight = fontSize } }, maxWidth) {
  const widths = text.split("\n").map((line) => line.length * fontSize * CHARACTER_WIDTH_EM);
  const width = Math.min(Math.max(...widths), maxWidth || Infinity);
  const lineCounts = widths.map(
    (lineWidth) => Math.ceil(Math.floor(lineWidth) / Math.ceil(width)) || 1
  );
  return { width, height: lineCounts.reduce((sum, count) => sum + count) * lineHeight };
}

/** `{ label, text, width, contentHeight }` for each view of the top screen, in tree order. */
export async function computeScreenLayout({ followsCssRules = false } = {}) {
  const Yoga = await loadYoga();
  const { width, height, scale } = Dimensions.get("window");
  const config = Yoga.Config.create();
  // React Native keeps all of Yoga's departures from CSS.
  config.setErrata(followsCssRules ? Yoga.ERRATA_NONE : Yoga.ERRATA_ALL);
  config.setPointScaleFactor(scale);

  const nodesByView = new Map();
  function buildNode(view) {
    const node = Yoga.Node.create(config);
    nodesByView.set(view, node);
    applyStyle(Yoga, node, view.style);
    if (view.text !== undefined) node.setMeasureFunc((maxWidth) => measureText(view, maxWidth));
    view.children.forEach((child, index) => node.insertChild(buildNode(child), index));
    return node;
  }

  const [rootView] = listHostViews(screen.getAllByTestId("screen").at(-1));
  buildNode(rootView).calculateLayout(width, height);
  return [...nodesByView].map(([{ label, text }, node]) => ({
    label,
    text,
    width: node.getComputedWidth(),
    contentHeight:
      node.getComputedHeight() -
      node.getComputedPadding(Yoga.EDGE_TOP) -
      node.getComputedPadding(Yoga.EDGE_BOTTOM)
  }));
}
