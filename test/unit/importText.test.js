import { importFile, importOnNewDevice } from "../support/imports";
import { launchRuntime } from "../support/testRuntime";

async function importNote(content, name = "2021-03-14.md") {
  return (await importOnNewDevice({ name, content })).pages[0];
}

test("a plain text file is not read as Markdown", async () => {
  expect(await importNote("\uFEFF# 2*3*4\r\n  - as typed\r\n", "2021-03-14.TXT")).toMatchObject({
    title: "",
    body: "# 2*3*4\n  - as typed"
  });
});

test("front matter gives the title and mood, and its other fields become last lines", async () => {
  const page = await importNote(
    "---\ntitle: No\nmood: Calm\ntags: [sea, 007]\nsleep:\n  hours: 7\n---\nText"
  );

  expect(page).toMatchObject({
    title: "No",
    mood: "calm",
    body: "Text\n\nTags: sea, 007\nSleep: hours 7"
  });
});

test.each([
  ["---\ndate: 2021-03-14 20:30\n---\nText", "2021-03-14T11:30:00.000Z"],
  ["Text", "1970-01-01T00:00:00.000Z"]
])(
  "a page is created at its local time, or marked as having none: %j",
  async (content, createdAt) => {
    const runtime = await launchRuntime();
    runtime.clock.setTimeZone("Asia/Tokyo");

    await importFile(runtime, { name: "2021-03-14.md", content });

    expect(runtime.store.getTimeline()).toMatchObject([{ createdAt }]);
  }
);

test("a mood on an unknown scale stays as text", async () => {
  expect(await importNote("---\nmood: 4\n---\nText")).toMatchObject({
    mood: null,
    body: "Text\n\nMood: 4"
  });
});

test.each([
  ["date: 2020-01-02T23:30:00", "2021-03-14.md", "2020-01-02"],
  ["date: 2021-03-13T23:30:00Z", "2021-03-14.md", "2021-03-14"],
  ["created: 2020-01-02", "2021-03-14.md", "2021-03-14"],
  ["created: 2020-01-02", "note.md", "2020-01-02"]
])("%s in %s is dated %s", async (field, name, entryDate) => {
  expect(await importNote(`---\n${field}\n---\nText`, name)).toMatchObject({ entryDate });
});

test.each([
  ["prose", "Only a sentence"],
  ["invalid YAML", "title: one: two"],
  ["an alias", "a: &x word\nb: *x"]
])("a block of %s between rules stays text", async (_description, block) => {
  expect((await importNote(`---\n${block}\n---\nText`)).body).toContain(block);
});

test("pictures are found by relative path, or else by a name that one file has", async () => {
  const zip = {
    "vault/days/2021-03-14.md":
      "![](../img/Caf%C3%A9.JPG)\n![[b.png]]\n![[same.png]]\n![](../../../../photos/x.jpg)",
    ["vault/img/café.jpg".normalize("NFD")]: "a",
    "vault/files/b.png": "b",
    "vault/one/same.png": "one",
    "vault/two/same.png": "two"
  };

  const { pages, omissions } = await importOnNewDevice({ zip });

  expect(pages).toMatchObject([{ photos: ["a", "b"] }]);
  expect(omissions.missingPhoto.count).toBe(2);
});

test("undated and unused files are named, but an editor's own are not", async () => {
  const zip = {
    "2021-03-14.md": "Text",
    "ideas.md": "Idea",
    "loose.jpg": "a",
    ".obsidian/data.json": "{}",
    ".trash/2021-03-15.md": "Deleted"
  };

  const { pages, omissions } = await importOnNewDevice({ zip });

  expect(pages).toMatchObject([{ body: "Text" }]);
  expect(omissions).toEqual({
    undatedFile: { count: 1, examples: ["ideas.md"] },
    unusedFile: { count: 1, examples: ["loose.jpg"] }
  });
});

test("a dated folder around the whole export dates no file", async () => {
  const zip = { "Export 2024-05-01/2020/08/29.txt": "Text", "Export 2024-05-01/ideas.md": "Idea" };

  expect((await importOnNewDevice({ zip })).pages).toMatchObject([{ entryDate: "2020-08-29" }]);
});

test("a word processor's line breaks keep words apart, and control characters go", async () => {
  expect(await importNote("a\vb\u2028c\0", "2021-03-14.txt")).toMatchObject({ body: "a\nb\nc" });
});

test.each([
  'At work: "entries": [ with "creationDate": and class="pageHeader"',
  "We had a full date, dinner and a film, mood was good"
])("a note that resembles another format is still a note: %s", async (body) => {
  expect(await importNote(body, "2021-03-14.txt")).toMatchObject({ body });
});
