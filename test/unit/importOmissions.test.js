import { describeOmissions } from "../../components/Import/omissionMessages";
import { importOnNewDevice } from "../support/imports";

test("the preview has a row for everything that an import leaves out", async () => {
  const zip = {
    "2021-03-14.md": "Text ![](gone.jpg) ![](lost.jpg) ![](a.mp4) ![](b.m4a)",
    "2021-03-15.md": Buffer.from("Café", "latin1"),
    "2021-03-16.md": "",
    "ideas.md": "Idea",
    "loose.jpg": "a"
  };

  const { omissions } = await importOnNewDevice({ zip });

  expect(describeOmissions(omissions, () => "14 March")).toMatchObject([
    { title: "1 video, 1 recording" },
    { title: "2 missing photos", text: expect.stringContaining("see 14 March.") },
    { title: "1 file without a date", text: expect.stringContaining("See ideas.md.") },
    { title: "1 file in another text format", text: expect.stringContaining("2021-03-15.md") },
    { title: "1 file that no page uses", text: "See loose.jpg." },
    { title: "1 entry without words or photos" }
  ]);
});
