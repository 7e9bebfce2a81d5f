import { LinearGradient } from 'expo-linear-gradient';
import { Platform, View } from 'react-native';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { bottom: { x: 0, y: 1 }, 'bottom right': { x: 1, y: 1 } };

/** A view whose background runs through `colors`. `direction` is 'bottom' or 'bottom right'. */
export function Gradient({ colors, locations = [0, 1], direction = 'bottom', style, ...viewProps }) {
  if (Platform.OS !== 'web') {
    const gradientProps = { colors, locations, start: START_POINT, end: END_POINTS[direction] };
    return <LinearGradient {...gradientProps} style={style} {...viewProps} />;
  }
  // In a browser, each LinearGradient measures itself and renders again, which takes about 1 ms.
  const stops = colors.map((color, index) => `${color} ${locations[index] * 100}%`).join(', ');
  return (
    <View style={[style, { backgroundImage: `linear-gradient(to ${direction}, ${stops})` }]} {...viewProps} />
  );
}
