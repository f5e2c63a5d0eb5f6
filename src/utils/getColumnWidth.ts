/** Rounds down, so that pixel rounding never wraps a row's last column. */
export function getColumnWidth(rowWidth: number, columnCount: number, gap: number): number {
  return Math.floor((rowWidth - gap * (columnCount - 1)) / columnCount);
}
