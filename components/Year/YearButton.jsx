import { useState } from "react";
import Overlay from "../common/Overlay";
import Touchable from "../common/Touchable";
import YearView from "./YearView";

/** Makes `children` a control that opens the year. The other props are YearView's. */
export default function YearButton({ onChoose, children, ...viewProps }) {
  const [isOpen, setIsOpen] = useState(false);
  const closeView = () => setIsOpen(false);

  function chooseMonth(monthKey) {
    closeView();
    onChoose(monthKey);
  }

  return (
    <>
      <Touchable
        accessibilityHint="Opens the year"
        className="min-h-11 shrink flex-row items-center gap-1"
        onPress={() => setIsOpen(true)}
      >
        {children}
      </Touchable>
      {isOpen && (
        <Overlay label="Choose a month" onClose={closeView}>
          <YearView {...viewProps} onChoose={chooseMonth} onClose={closeView} />
        </Overlay>
      )}
    </>
  );
}
