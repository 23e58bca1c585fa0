import { formatCount } from "../../utils/text";
import AppText from "../common/AppText";

export default function LockoutCountdown({ seconds }) {
  return (
    <AppText role="timer" variant="strong" color="danger" className="text-center">
      {`Try again in ${formatCount(seconds, "second")}`}
    </AppText>
  );
}
