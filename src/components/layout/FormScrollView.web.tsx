// The page itself follows the keyboard: see public/index.html.
export { ScrollView as FormScrollView } from 'react-native';
