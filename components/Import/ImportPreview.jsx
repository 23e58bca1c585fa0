import { View } from "react-native";
import { summarizePlan } from "../../features/import/summarizePlan";
import AppText from "../common/AppText";
import Card from "../common/Card";
import ConfirmButtons from "../common/ConfirmButtons";
import StampedText from "../common/StampedText";
import EntryPage from "../Entry/EntryPage";
import { describeCounts, describeSkippedPages } from "./importMessages";
import OmissionSection from "./OmissionSection";
import { SOURCES } from "./sources";

const NO_PHOTOS = [];

export default function ImportPreview({ plan, onImport, onCancel }) {
  const { firstYear, lastYear, sampleEntry, ...counts } = summarizePlan(plan);
  const { name, icon } = SOURCES[plan.format];
  const years = firstYear === lastYear ? firstYear : `${firstYear} to ${lastYear}`;
  const skippedText = describeSkippedPages(plan.counts);
  return (
    <>
      <Card className="gap-2 px-4 py-3">
        <View className="flex-row items-center gap-3">
          <StampedText
            stamp={{ icon, tint: "sky" }}
            title={`${name}, ${years}`}
            message={describeCounts(counts)}
          />
        </View>
        {skippedText !== "" && <AppText variant="secondary">{skippedText}</AppText>}
      </Card>
      <View className="gap-1">
        <AppText role="heading" variant="handwriting" className="pl-2">
          How a page will look
        </AppText>
        <EntryPage entry={sampleEntry} photos={NO_PHOTOS} />
      </View>
      <OmissionSection title="What can't come" omissions={plan.omissions} />
      <ConfirmButtons
        confirmLabel="Import"
        className="pt-1"
        onCancel={onCancel}
        onConfirm={onImport}
      />
    </>
  );
}
