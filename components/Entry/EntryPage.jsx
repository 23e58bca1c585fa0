import { useState } from "react";
import { useAppearance } from "../../contexts/AppearanceContext";
import { sortInReadingOrder } from "../../features/photos/photoLayout";
import Touchable from "../common/Touchable";
import PageHeading from "../Page/PageHeading";
import PageLayout from "../Page/PageLayout";
import PageText from "../Page/PageText";
import Sheet from "../Paper/Sheet";
import PrintLayout from "../Photo/PrintLayout";
import ZoomViewer from "../Photo/ZoomViewer";

/** A saved entry on the sheet that it was written on. It grows to its parent's height. */
export default function EntryPage({ entry, photos }) {
  const { paper } = useAppearance();
  const [zoomedIndex, setZoomedIndex] = useState(null);
  const orderedPhotos = sortInReadingOrder(photos);
  const body = entry.body.trimEnd();

  function renderFrame({ photo, ...frameProps }) {
    const index = orderedPhotos.indexOf(photo);
    return (
      <Touchable
        key={photo.id}
        aria-label={`Open photo ${index + 1} of ${photos.length}`}
        onPress={() => setZoomedIndex(index)}
        {...frameProps}
      />
    );
  }

  return (
    <Sheet texture={paper.texture} className="grow">
      <PageLayout
        hasSalutation={body !== ""}
        header={
          <>
            <PageHeading entry={entry} />
            <PrintLayout photos={photos} position="above" renderFrame={renderFrame} />
          </>
        }
        footer={<PrintLayout photos={photos} position="below" renderFrame={renderFrame} />}
      >
        {body !== "" && <PageText text={body} />}
      </PageLayout>
      {zoomedIndex !== null && photos.length > 0 && (
        <ZoomViewer
          photos={orderedPhotos}
          initialIndex={zoomedIndex}
          onClose={() => setZoomedIndex(null)}
        />
      )}
    </Sheet>
  );
}
