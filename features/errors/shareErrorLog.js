import { TEMP_DIRECTORY } from "../../constants/paths";
import { encodeText } from "../../utils/bytes";

const FILE_NAME = "dear-morrow-report.txt";

export async function shareErrorLog({ files, sharing }, lines) {
  const path = `${TEMP_DIRECTORY}/${FILE_NAME}`;
  await files.writeBytes(path, encodeText(lines.join("\n")));
  await sharing.shareFile({ uri: await files.resolveUri(path), fileName: FILE_NAME });
}
