import { createErrorReporter } from "../../features/errors/errorReporter";
import { getRecoveryAdvice } from "../../features/errors/failures";
import { createRuntime } from "../../features/runtime";
import { createRange } from "../../utils/collections";
import { createFakeServices } from "../support/fakeServices";

describe("recovery advice", () => {
  test.each([
    ["SQLite", new Error("database or disk is full (code 13 SQLITE_FULL)")],
    ["Android", new Error("write failed: ENOSPC (No space left on device)")],
    ["iOS", new Error("The file “a.jpg” couldn’t be saved because there isn’t enough space.")],
    ["a wrapped error", new Error("Export failed", { cause: new Error("ENOSPC") })]
  ])("blames space for a full disk from %s", (_source, error) => {
    expect(getRecoveryAdvice(error)).toBe("Free some space, then try again.");
  });

  test.each([new TypeError("x is undefined"), new Error("disk I/O error"), "text", undefined])(
    "does not blame space for other failure %#",
    (error) => {
      expect(getRecoveryAdvice(error)).not.toMatch(/space/);
    }
  );
});

describe("the error log", () => {
  test("holds the time, the operation and the kind of each error after a relaunch", async () => {
    const services = createFakeServices();
    const cause = Object.assign(new Error(), { code: "ERR_FILE_NOT_FOUND" });
    services.errorReporter.reportError("saveEntry", new TypeError("x", { cause }));
    await services.errorReporter.readLogLines();

    expect(await createErrorReporter(services).readLogLines()).toEqual([
      expect.stringMatching(
        /^2027-01-07T20:00:00\.000Z saveEntry TypeError < Error\/ERR_FILE_NOT_FOUND( \d+:\d+)+$/
      )
    ]);
  });

  test.each([
    ["a message", new SyntaxError('Unexpected token in "I kissed Rupert"')],
    ["a message that looks like a stack", new Error("Dear\n    at Rupert's:7777:7777")],
    ["a thrown string", "Rupert"],
    ["a code that is no identifier", { name: "Error", code: "https://rupert.example" }]
  ])("holds nothing of %s", async (_source, error) => {
    const { errorReporter } = createFakeServices();

    errorReporter.reportError("saveEntry", error);

    const [line] = await errorReporter.readLogLines();
    expect(line).not.toMatch(/rupert|7777/i);
  });

  test("keeps the newest 100 lines", async () => {
    const { errorReporter } = createFakeServices();

    createRange(130).forEach((index) => errorReporter.reportError(`step${index}`, new Error()));

    const operations = (await errorReporter.readLogLines()).map((line) => line.split(" ")[1]);
    expect(operations).toEqual(createRange(100).map((index) => `step${index + 30}`));
  });

  test("keeps a line that a full disk refused", async () => {
    const { errorReporter, files } = createFakeServices();
    jest.spyOn(files, "writeBytes").mockRejectedValue(new Error("ENOSPC"));

    errorReporter.reportError("saveEntry", new Error("ENOSPC"));

    expect(await errorReporter.readLogLines()).toEqual([expect.stringContaining("outOfSpace")]);
  });

  test("starts again when its file is unreadable", async () => {
    const { errorReporter, files } = createFakeServices();
    await files.writeBytes("errors.log", Uint8Array.of(0xff, 0xfe));

    errorReporter.reportError("saveEntry", new Error());

    expect(await errorReporter.readLogLines()).toEqual([expect.stringContaining("saveEntry")]);
  });
});

test("a missing service fails the launch with its name", () => {
  const services = createFakeServices({ haptics: undefined });

  expect(() => createRuntime(services)).toThrow("serviceNames=haptics");
});
