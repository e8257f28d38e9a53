// The page itself follows the keyboard (public/index.html). react-native-web's KeyboardAvoidingView
// avoids nothing, and measuring itself would lay out every hidden screen.
export { View as AboveKeyboard } from 'react-native';
