import { MAX_FONT_BYTES } from "../../constants/limits";
import { TEMP_DIRECTORY } from "../../constants/paths";
import { createObservableState } from "../../utils/observable";
import { FontError, parseFontMetrics } from "./fontFile";

const FONT_DIRECTORY = "fonts";

export function getFontPath(fileName) {
  return `${FONT_DIRECTORY}/${fileName}`;
}

/** The imported font. `loadedFont` is its `fontFamily`, `uri` and metrics, or null without one. */
export function createCustomFont({ store, files, fontLoader, crypto, errorReporter }) {
  const { getState, updateState, subscribe } = createObservableState({ loadedFont: null });
  const handleCleanupError = errorReporter.createHandler("deleteFontFiles");

  async function readFontBytes(path) {
    const reader = await files.openReader(path);
    try {
      if (reader.byteCount > MAX_FONT_BYTES) throw new FontError("tooLarge");
      return await reader.readRange(0, reader.byteCount);
    } finally {
      await reader.closeFile();
    }
  }

  async function registerFont(fileName, metrics) {
    // A family cannot be registered twice, so each file has its own.
    const fontFamily = `Imported-${fileName.split(".")[0]}`;
    const uri = await files.resolveUri(getFontPath(fileName));
    await fontLoader.loadFontFile(fontFamily, uri).catch((error) => {
      throw new FontError("corrupt", error);
    });
    return { fontFamily, uri, ...metrics };
  }

  async function deleteUnusedFiles() {
    for (const fileName of await files.listFileNames(FONT_DIRECTORY)) {
      if (fileName !== store.getSettings().customFontFile) {
        await files.deleteFile(getFontPath(fileName));
      }
    }
  }

  /** Loads the font that the settings name. A missing or invalid file leaves `loadedFont` null. */
  async function loadStoredFont() {
    const fileName = store.getSettings().customFontFile;
    try {
      const metrics = fileName && parseFontMetrics(await readFontBytes(getFontPath(fileName)));
      updateState({ loadedFont: metrics && (await registerFont(fileName, metrics)) });
    } catch (error) {
      errorReporter.reportError("loadStoredFont", error);
      updateState({ loadedFont: null });
    }
  }

  /** Rejects, with the current font unchanged, unless `document` is a font that loads. */
  async function importFont(document) {
    const id = crypto.createUuid();
    const stagingPath = `${TEMP_DIRECTORY}/${id}`;
    try {
      await files.importFile(document.uri, stagingPath);
      const extension = document.name.toLowerCase().match(/\.(ttf|otf)$/)?.[1];
      if (!extension) throw new FontError("wrongExtension");
      const metrics = parseFontMetrics(await readFontBytes(stagingPath));

      const fileName = `${id}.${extension}`;
      await files.moveFile(stagingPath, getFontPath(fileName));
      const loadedFont = await registerFont(fileName, metrics);
      await store.updateSettings({ fontKind: "custom", customFontFile: fileName });
      updateState({ loadedFont });
    } finally {
      await files.deleteFile(stagingPath).then(deleteUnusedFiles).catch(handleCleanupError);
    }
  }

  async function removeFont() {
    const { fontKind } = store.getSettings();
    await store.updateSettings({
      fontKind: fontKind === "custom" ? "serif" : fontKind,
      customFontFile: null
    });
    updateState({ loadedFont: null });
    await deleteUnusedFiles().catch(handleCleanupError);
  }

  return { getState, subscribe, loadStoredFont, importFont, removeFont };
}
