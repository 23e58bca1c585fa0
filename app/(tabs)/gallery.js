import { FlashList } from "@shopify/flash-list";
import GalleryCard from "../../components/Gallery/GalleryCard";
import EmptyDiary from "../../components/Home/EmptyDiary";
import TabScreen from "../../components/Home/TabScreen";
import { LIST_BOTTOM_PADDING } from "../../constants/layout";
import { useTimeline } from "../../contexts/RuntimeContext";
import { usePagedItems } from "../../contexts/usePagedItems";
import { useWindowLayout } from "../../contexts/useWindowLayout";

const CONTENT_STYLE = { paddingHorizontal: 13, paddingBottom: LIST_BOTTOM_PADDING };

function renderCard({ item }) {
  return <GalleryCard entry={item} />;
}

export default function GalleryScreen() {
  const { isTablet } = useWindowLayout();
  const listProps = usePagedItems(useTimeline());
  return (
    <TabScreen>
      {listProps.data.length === 0 ? (
        <EmptyDiary />
      ) : (
        <FlashList
          {...listProps}
          numColumns={isTablet ? 4 : 2}
          renderItem={renderCard}
          getItemType={(entry) => (entry.coverPhotoId ? "photo" : "paper")}
          contentContainerStyle={CONTENT_STYLE}
        />
      )}
    </TabScreen>
  );
}
