import AppTextInput from "../common/AppTextInput";
import Card from "../common/Card";
import Icon from "../common/Icon";
import IconAction from "../common/IconAction";

const MAX_QUERY_LENGTH = 200;
const PILL_SHAPE = { borderRadius: 26 };

export default function SearchField({ query, onChange }) {
  return (
    <Card className="min-h-[50px] flex-row items-center gap-2 pl-4 pr-1" style={PILL_SHAPE}>
      <Icon name="magnify" size={22} />
      <AppTextInput
        aria-label="Search entries"
        placeholder="Search your pages"
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-11 min-w-0 flex-1 p-0 text-[16px]"
        onChangeText={onChange}
      />
      {query !== "" && (
        <IconAction
          icon="close-circle"
          size={20}
          label="Clear search"
          onPress={() => onChange("")}
        />
      )}
    </Card>
  );
}
