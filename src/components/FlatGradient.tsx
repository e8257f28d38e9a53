import { View, type ViewProps } from 'react-native';

/** Stands in for the gradient package that the chart library imports. Fills here are flat. */
function LinearGradient({ colors, style, children }: ViewProps & { colors: string[] }) {
  return <View style={[style, { backgroundColor: colors[0] }]}>{children}</View>;
}

export default LinearGradient;
