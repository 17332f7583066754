/** The `FlatList` props that limit how many rows are mounted and rendered. */
export const VIRTUALIZATION_PROPS = {
  // In rows: about one screen.
  initialNumToRender: 6,
  maxToRenderPerBatch: 6,
  // In screens.
  windowSize: 5,
  onEndReachedThreshold: 2,
  // Cells skip rendering while `renderItem` keeps its identity.
  strictMode: true,
};
