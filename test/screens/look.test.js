import { act, screen } from "@testing-library/react-native";
import { pressControl, renderApp } from "../support/renderApp";
import { seedEntries } from "../support/seedEntries";

const LAMPLIGHT_INK = "#F6ECDB";
const LAMPLIGHT_PAGE = "#1D1814";

describe("a change of theme", () => {
  beforeEach(async () => {
    const runtime = await renderApp();
    await act(() => seedEntries(runtime, [{ entryDate: "2027-01-07", title: "Soup", body: "A" }]));
    await pressControl("Settings");
    await pressControl("Lamplight", "radio");
  });

  test("reaches the text of a covered screen", () => {
    const [title] = screen.getAllByText("Soup", { includeHiddenElements: true });

    expect(title).toHaveStyle({ color: LAMPLIGHT_INK });
  });

  test("reaches the page behind each screen", () => {
    const pages = screen.getAllByTestId("screen", { includeHiddenElements: true });

    expect(pages).toHaveLength(2);
    pages.forEach((page) => expect(page).toHaveStyle({ backgroundColor: LAMPLIGHT_PAGE }));
  });
});
