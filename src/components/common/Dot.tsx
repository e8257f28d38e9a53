import { View } from 'react-native';

/** A category's or tag's colour, beside its name. */
export const Dot = ({ color, size = 10 }: { color: string; size?: number }) => (
  <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor: color }} />
);
