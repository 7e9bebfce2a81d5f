export const IDENTITY_COLORS = [
  '#3D8BFF',
  '#F59E42',
  '#2FBF8F',
  '#A47BFF',
  '#F0607A',
  '#22B8D6',
  '#D4B216',
  '#D866D8',
  '#7DB83A',
  '#E8663C',
  '#7C8DB5',
  '#B5835A',
];

/** Returns the first palette color among those that `usedColors` contains least often. */
export function pickNextColor(usedColors) {
  const useCounts = IDENTITY_COLORS.map((color) => usedColors.filter((used) => used === color).length);
  return IDENTITY_COLORS[useCounts.indexOf(Math.min(...useCounts))];
}
