import { fireEvent, render, screen } from "@testing-library/react-native";
import Touchable from "../../components/common/Touchable";

let touchTimeMs = 0;
let pressedNames;

/** Presses with the time and position that a phone gives to the end of a touch. */
function tapControl(name, { delayMs = 0, pageX = 100 } = {}) {
  touchTimeMs += delayMs;
  const nativeEvent = { pageX, pageY: 200, timestamp: touchTimeMs };
  fireEvent.press(screen.getByLabelText(name), { nativeEvent });
}

beforeEach(() => {
  touchTimeMs += 10000;
  pressedNames = [];
  const renderControl = (name, props) => (
    <Touchable aria-label={name} onPress={() => pressedNames.push(name)} {...props} />
  );
  render(
    <>
      {renderControl("Remove")}
      {renderControl("Restore")}
      {renderControl("Next", { allowsRepeat: true })}
    </>
  );
});

test("a double tap acts once", () => {
  tapControl("Remove");
  tapControl("Remove", { delayMs: 180, pageX: 108 });

  expect(pressedNames).toEqual(["Remove"]);
});

test.each(["Restore", "Next"])("a double tap misses %s when it has moved into place", (name) => {
  tapControl("Remove");
  tapControl(name, { delayMs: 180 });

  expect(pressedNames).toEqual(["Remove"]);
});

test("a double tap acts once when a busy thread handles its second half late", () => {
  tapControl("Remove");
  jest.advanceTimersByTime(2000);
  tapControl("Remove", { delayMs: 180 });

  expect(pressedNames).toEqual(["Remove"]);
});

test("a quick tap on a neighboring control acts", () => {
  tapControl("Remove");
  tapControl("Restore", { delayMs: 5, pageX: 144 });

  expect(pressedNames).toEqual(["Remove", "Restore"]);
});

test("a second tap acts after a pause", () => {
  tapControl("Remove");
  tapControl("Remove", { delayMs: 400 });

  expect(pressedNames).toEqual(["Remove", "Remove"]);
});

test("a control that allows repeats acts on every tap", () => {
  tapControl("Next");
  tapControl("Next", { delayMs: 90 });

  expect(pressedNames).toEqual(["Next", "Next"]);
});

test("presses from a screen reader are never dropped", () => {
  fireEvent.press(screen.getByLabelText("Remove"), { nativeEvent: {} });
  fireEvent.press(screen.getByLabelText("Restore"), { nativeEvent: {} });

  expect(pressedNames).toEqual(["Remove", "Restore"]);
});
