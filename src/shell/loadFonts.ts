import { GeistMono_400Regular } from "@expo-google-fonts/geist-mono/400Regular";
import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular";
import { Geist_400Regular_Italic } from "@expo-google-fonts/geist/400Regular_Italic";
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium";
import { Geist_500Medium_Italic } from "@expo-google-fonts/geist/500Medium_Italic";
import { Geist_700Bold } from "@expo-google-fonts/geist/700Bold";
import Feather from "@expo/vector-icons/Feather";
import { loadAsync } from "expo-font";

export function loadFonts(): Promise<void> {
  return loadAsync({
    Geist_400Regular,
    Geist_400Regular_Italic,
    Geist_500Medium,
    Geist_500Medium_Italic,
    Geist_700Bold,
    GeistMono_400Regular,
    ...Feather.font,
  });
}
