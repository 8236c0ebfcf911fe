// The whole typeface would be half a megabyte to download, and its Latin letters are a seventh of that.
import Ionicons from "@expo/vector-icons/Ionicons";
import Inter_400Regular from "@fontsource/inter/files/inter-latin-400-normal.woff2";
import Inter_600SemiBold from "@fontsource/inter/files/inter-latin-600-normal.woff2";
import Inter_700Bold from "@fontsource/inter/files/inter-latin-700-normal.woff2";

export const fonts = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };
