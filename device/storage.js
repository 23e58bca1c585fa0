import { createAsyncStorage } from "@react-native-async-storage/async-storage";

// The package's default export is the legacy database, which is capped at 6 MB on Android.
export const storage = createAsyncStorage("dear-morrow");
