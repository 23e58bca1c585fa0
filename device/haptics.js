import * as Haptics from "expo-haptics";
import { ignoreError } from "../utils/async";

export const haptics = {
  playSelection: () => Haptics.selectionAsync().catch(ignoreError),
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError)
};
