import { View, type ViewProps } from 'react-native';

/** The charts wrap themselves in buttons, which a browser's Tab key would stop at. */
const INERT: object = { inert: true };

/** Holds a chart whose figures stand beside it in words. It takes no touch and no focus. */
export const Decoration = ({ style, ...rest }: ViewProps) => (
  <View aria-hidden style={[style, { pointerEvents: 'none' }]} {...INERT} {...rest} />
);
