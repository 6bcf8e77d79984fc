export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

/** Returns the median of `values`, or null if there are none. */
export function calculateMedian(values: readonly number[]): number | null {
  const sortedValues = [...values].sort((left, right) => left - right);
  const middleIndex = (sortedValues.length - 1) / 2;
  const lowerValue = sortedValues[Math.floor(middleIndex)];
  const upperValue = sortedValues[Math.ceil(middleIndex)];
  return lowerValue === undefined || upperValue === undefined
    ? null
    : (lowerValue + upperValue) / 2;
}
