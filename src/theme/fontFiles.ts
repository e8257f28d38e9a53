import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf';

/** Each by its own path: the packages' roots would ship every weight and every icon set. */
export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Ionicons };

export type FontName = keyof typeof FONT_FILES;
