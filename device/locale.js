import { getLocales } from "expo-localization";

export const locale = { getLanguageCode: () => getLocales()[0].languageCode };
