// Each weight is imported by its own path; a package's index would bundle the whole family.
import { Caveat_500Medium } from "@expo-google-fonts/caveat/500Medium";
import { HomemadeApple_400Regular } from "@expo-google-fonts/homemade-apple/400Regular";
import { Literata_400Regular } from "@expo-google-fonts/literata/400Regular";
import { Literata_400Regular_Italic } from "@expo-google-fonts/literata/400Regular_Italic";
import { Literata_600SemiBold } from "@expo-google-fonts/literata/600SemiBold";
import { Nunito_400Regular } from "@expo-google-fonts/nunito/400Regular";
import { Nunito_400Regular_Italic } from "@expo-google-fonts/nunito/400Regular_Italic";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import MaterialDesignIcons from "@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf";
import { Asset } from "expo-asset";
import * as Font from "expo-font";

const BUNDLED_FONTS = {
  Caveat_500Medium,
  HomemadeApple_400Regular,
  Literata_400Regular,
  Literata_400Regular_Italic,
  Literata_600SemiBold,
  Nunito_400Regular,
  Nunito_400Regular_Italic,
  Nunito_700Bold,
  MaterialDesignIcons
};

export const fontLoader = {
  loadBundledFonts: () => Font.loadAsync(BUNDLED_FONTS),
  loadFontFile: async (fontFamily, uri) => Font.loadAsync(fontFamily, uri),
  async resolveBundledFontUri(fontFamily) {
    return (await Asset.fromModule(BUNDLED_FONTS[fontFamily]).downloadAsync()).localUri;
  }
};
