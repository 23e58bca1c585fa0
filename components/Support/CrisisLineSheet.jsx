import { useLocales } from "expo-localization";
import { CRISIS_LINES } from "../../constants/crisisLines";
import { useRuntime } from "../../contexts/RuntimeContext";
import InlineMessage from "../common/InlineMessage";
import { showToast } from "../common/toast";
import Sheet from "../Paper/Sheet";

const GENERAL_ADVICE = {
  title: "A crisis line will listen.",
  message:
    "Many countries have one that answers day and night. Search for “crisis line” with the name " +
    "of your country, or ask a doctor or a pharmacist."
};

/** The crisis line of the device's region, or general advice where the app knows none. */
export default function CrisisLineSheet() {
  const { systemSettings } = useRuntime();
  const [{ regionCode }] = useLocales();
  const line = CRISIS_LINES[regionCode];

  // A tablet may have no dialer. The failure is not logged, because that would be a trace.
  function callLine() {
    systemSettings
      .openDialer(line.phoneNumber)
      .catch(() => showToast({ title: `You can call ${line.phoneNumber} from any phone` }));
  }

  const content = line
    ? {
        title: line.name,
        message: `Someone is there to listen, day and night, in ${line.regionName}. You don't need the right words.`,
        action: { label: `Call ${line.phoneNumber}`, onPress: callLine }
      }
    : GENERAL_ADVICE;
  return (
    <Sheet texture="laid">
      <InlineMessage icon="phone-outline" tint="mint" className="py-8" {...content} />
    </Sheet>
  );
}
