import { KeyboardAvoidingView, type ViewProps } from 'react-native';
import { useInView } from './inView';

/** A view that gives up its foot to the keyboard. */
export function AboveKeyboard(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" enabled={useInView()} {...props} />;
}
