import { useState } from "react";
import { View } from "react-native";
import { useDates } from "../../contexts/DateContext";
import { summarizeLostFiles } from "../../features/backup/lostFiles";
import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Icon from "../common/Icon";
import { getPageName } from "./pageNames";

const INITIAL_NAME_COUNT = 3;
const NAMES_PER_STEP = 50;

/** Names the pages whose photos a staged `backup` cannot restore. */
export default function LostFilesNote({ backup }) {
  const { formatShortDate } = useDates();
  const [nameCount, setNameCount] = useState(INITIAL_NAME_COUNT);
  const { photoCount, entries, includesFont } = summarizeLostFiles(backup);
  const subject = [includesFont && "The font", photoCount > 0 && formatCount(photoCount, "photo")]
    .filter(Boolean)
    .join(" and ");

  return (
    <View role="alert" className="flex-row gap-3 rounded-photo bg-accentSoft px-4 py-3">
      <Icon name="image-broken-variant" size={22} color="accent" />
      <View className="flex-1 items-start gap-1">
        <AppText variant="strong">
          {`${subject} ${backup.lostFiles.length === 1 ? "is" : "are"} missing or damaged`}
        </AppText>
        {entries.slice(0, nameCount).map((entry) => (
          <AppText key={entry.id} variant="secondary" color="ink">
            {[formatShortDate(entry.entryDate), getPageName(entry)].filter(Boolean).join(", ")}
          </AppText>
        ))}
        {entries.length > nameCount && (
          <Button
            label={formatCount(entries.length - nameCount, "more page")}
            variant="text"
            className="-my-2 -ml-5"
            onPress={() => setNameCount(nameCount + NAMES_PER_STEP)}
          />
        )}
        <AppText variant="secondary">The rest can still be restored.</AppText>
      </View>
    </View>
  );
}
