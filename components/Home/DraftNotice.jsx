import NoticeCard from "../common/NoticeCard";
import { useDraftNotice } from "../Editor/useDraftNotice";

export default function DraftNotice() {
  const notice = useDraftNotice();
  return notice && <NoticeCard {...notice} />;
}
