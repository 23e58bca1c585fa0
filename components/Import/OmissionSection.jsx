import { useDates } from "../../contexts/DateContext";
import InfoRow from "../common/InfoRow";
import SettingsSection from "../common/SettingsSection";
import { describeOmissions } from "./omissionMessages";

export default function OmissionSection({ title, omissions }) {
  const { formatDateWithYear } = useDates();
  const rows = describeOmissions(omissions, formatDateWithYear);
  if (rows.length === 0) return null;
  return (
    <SettingsSection title={title}>
      {rows.map((row) => (
        <InfoRow key={row.title} {...row} />
      ))}
    </SettingsSection>
  );
}
