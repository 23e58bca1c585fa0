import { DIARY_KEY } from "../../dev/testLogins.cjs";
import { createDiaryKey, parseDiaryKey } from "../../features/sync/diaryKey";
import { createRange } from "../../utils/collections";
import { createSeededCrypto } from "../standins/seededCrypto";

describe("the key's text", () => {
  const ALPHABET = [..."0123456789ABCDEFGHJKMNPQRSTVWXYZ"];
  const crypto = createSeededCrypto("key");
  const findProblem = (text) => parseDiaryKey(crypto, text).catch((error) => error.reason);

  test("takes 5 bits from each of 28 random bytes", async () => {
    const getRandomBytes = async (byteCount) => Uint8Array.from(createRange(byteCount));

    expect(await createDiaryKey({ ...crypto, getRandomBytes })).toMatch(
      /^0123456789ABCDEFGHJKMNPQRSTV[0-9A-Z]{4}$/
    );
  });

  test.each([" ", "-", " – ", "\n"])(
    "is accepted in lower case with %j between groups",
    async (separator) => {
      const text = DIARY_KEY.toLowerCase().match(/..../g).join(separator);

      expect(await parseDiaryKey(crypto, text)).toBe(DIARY_KEY);
    }
  );

  test("with any one wrong character is a typo", async () => {
    const typos = [...DIARY_KEY].flatMap((character, index) =>
      ALPHABET.filter((other) => other !== character).map(
        (other) => DIARY_KEY.slice(0, index) + other + DIARY_KEY.slice(index + 1)
      )
    );

    expect(new Set(await Promise.all(typos.map(findProblem)))).toEqual(
      new Set(["invalidKeyChecksum"])
    );
  });

  test("with a character missing has the wrong length", async () => {
    expect(await findProblem(DIARY_KEY.slice(1))).toBe("invalidKeyLength");
  });
});
