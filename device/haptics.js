import * as Haptics from "expo-haptics";
import { ignoreError } from "../utils/async";

// A device without a vibration motor rejects these calls, which is not a failure.
export const haptics = {
  playSelection: () => Haptics.selectionAsync().catch(ignoreError),
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError)
};
