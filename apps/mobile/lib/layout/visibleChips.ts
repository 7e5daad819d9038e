/** Returns the ascending indices of the adjacent chips around `activeIndex` that fit whole into `availableWidth`. */
export function getVisibleChipIndices(
  chipWidths: number[],
  activeIndex: number,
  availableWidth: number,
): number[] {
  let [firstIndex, lastIndex] = [activeIndex, activeIndex];
  let remainingWidth = availableWidth - chipWidths[activeIndex];
  for (let step = 1; step < chipWidths.length; step++) {
    if (firstIndex > 0 && chipWidths[firstIndex - 1] <= remainingWidth) {
      firstIndex -= 1;
      remainingWidth -= chipWidths[firstIndex];
    }
    if (lastIndex + 1 < chipWidths.length && chipWidths[lastIndex + 1] <= remainingWidth) {
      lastIndex += 1;
      remainingWidth -= chipWidths[lastIndex];
    }
  }
  return [...chipWidths.keys()].slice(firstIndex, lastIndex + 1);
}
