const FIRST_ROWS = 16

/** Rows of 32-bit integers. A city's stop times, held as objects, would overflow the heap. */
export class IntegerRows<Row extends number[]> {
  private cells = new Int32Array(0)
  private used = 0
  private width = 0

  add(row: Row): void {
    this.width = row.length
    if (this.used === this.cells.length) {
      const larger = new Int32Array(this.used * 2 || FIRST_ROWS * this.width)
      larger.set(this.cells)
      this.cells = larger
    }
    for (const cell of row) this.cells[this.used++] = cell
  }

  /** Gives the rows in the order of their first cell, and frees them. */
  takeSorted(): Row[] {
    const rows: Row[] = []
    for (let from = 0; from < this.used; from += this.width)
      rows.push([...this.cells.subarray(from, from + this.width)] as Row)
    this.cells = new Int32Array(0)
    this.used = 0
    return rows.sort((a, b) => (a[0] ?? 0) - (b[0] ?? 0))
  }
}
