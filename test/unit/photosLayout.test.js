import fc from "fast-check";
import { computePhotoLayout, PRINT_EDGE, PRINT_GAP } from "../../features/photos/photoLayout";

const PORTRAIT = { width: 1536, height: 2048 };
const LANDSCAPE = { width: 2048, height: 1536 };
const PANORAMA = { width: 2048, height: 512 };
const CAMERA_SHAPES = [PORTRAIT, LANDSCAPE, PANORAMA, { width: 1365, height: 2048 }];

function createPhoto(shape, size) {
  return { ...shape, size, position: "above" };
}

function checkLayouts({ sizes, minLength }, assertLayout) {
  const photo = fc.tuple(fc.constantFrom(...CAMERA_SHAPES), fc.constantFrom(...sizes));
  const property = fc.property(fc.array(photo, { minLength, maxLength: 10 }), (items) => {
    const photos = items.map(([shape, size]) => createPhoto(shape, size));
    assertLayout(computePhotoLayout(photos, "above"), photos);
  });
  fc.assert(property, { seed: 14, numRuns: 100 });
}

const MIXED = { sizes: ["large", "small"], minLength: 1 };

test("every photo is laid out once, in order", () => {
  checkLayouts(MIXED, ({ rows }, photos) => {
    expect(rows.flat().map((print) => print.photo)).toEqual(photos);
  });
});

test("a print keeps its photo's aspect ratio inside the white edge", () => {
  checkLayouts(MIXED, ({ rows }) => {
    for (const { photo, width, height } of rows.flat()) {
      const aspectRatio = (width - 2 * PRINT_EDGE) / (height - 2 * PRINT_EDGE);
      expect(aspectRatio).toBeCloseTo(photo.width / photo.height);
    }
  });
});

test("the prints of a row have one height", () => {
  checkLayouts(MIXED, ({ rows }) => {
    for (const row of rows) expect(new Set(row.map((print) => print.height)).size).toBe(1);
  });
});

test("two or more small photos fill each of their rows from edge to edge", () => {
  checkLayouts({ sizes: ["small"], minLength: 2 }, ({ rows }) => {
    for (const row of rows) {
      let expectedLeft = 0;
      for (const { left, width } of row) {
        expect(left).toBeCloseTo(expectedLeft);
        expectedLeft += width + PRINT_GAP;
      }
      expect(expectedLeft - PRINT_GAP).toBeCloseTo(1);
    }
  });
});

test.each([PORTRAIT, LANDSCAPE, PANORAMA])(
  "a $width × $height photo on its own is clearly narrower when small",
  (shape) => {
    const getWidth = (size) =>
      computePhotoLayout([createPhoto(shape, size)], "above").rows[0][0].width;

    expect(getWidth("small")).toBeLessThan(getWidth("large") * 0.75);
  }
);
