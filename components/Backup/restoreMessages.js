import { formatCount, formatNumber } from "../../utils/text";

/** Only the first count names its unit: "12 pages added, 3 updated". */
function describePageChanges({ addedCount, updatedCount, trashedCount, erasedCount }) {
  return [
    [addedCount, "added"],
    [updatedCount, "updated"],
    [trashedCount, "put in Recently deleted"],
    [erasedCount, "deleted for good"]
  ]
    .filter(([count]) => count > 0)
    .map(
      ([count, change], index) =>
        `${index === 0 ? formatCount(count, "page") : formatNumber(count)} ${change}`
    );
}

function describeOtherChanges({ repairedCount, penPalCount, settingCount }) {
  return [
    [repairedCount, "photo", "repaired"],
    [penPalCount, "pen pal", "updated"],
    [settingCount, "setting", "changed"]
  ]
    .filter(([count]) => count > 0)
    .map(([count, unit, change]) => `${formatCount(count, unit)} ${change}`);
}

/** The `{ title, message }` that ends a restore. `summary` is the result of commitBackup. */
export function describeRestore(summary) {
  const changes = [...describePageChanges(summary), ...describeOtherChanges(summary)];
  if (changes.length === 0) {
    return { title: "Nothing was new in this backup", message: "Your diary is unchanged." };
  }
  return { title: "Your backup is restored", message: `${changes.join(", ")}.` };
}
