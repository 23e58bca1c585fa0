import { ScrollView } from "react-native";
import Sheet from "../Paper/Sheet";
import InlineMessage from "./InlineMessage";

/** An InlineMessage on a sheet in the middle of the screen, with `children` beneath it. */
export default function MessageSheet({ children, ...props }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerClassName="grow items-center justify-center px-7 pb-20 pt-6"
    >
      <Sheet texture="laid" className="w-full max-w-[400px]">
        <InlineMessage className="py-10" {...props} />
      </Sheet>
      {children}
    </ScrollView>
  );
}
