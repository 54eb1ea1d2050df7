/**
 * A growable list of coordinate or index triples. A plain array would take twice the memory
 * under Hermes. Float32 holds integers exactly up to 2^24, which covers every vertex index.
 */
export class TripleBuffer {
  count = 0;
  private values = new Float32Array(3 * 16);

  addTriple(first: number, second: number, third: number): void {
    const offset = this.count * 3;
    if (offset === this.values.length) {
      const grown = new Float32Array(offset * 2);
      grown.set(this.values);
      this.values = grown;
    }
    this.values[offset] = first;
    this.values[offset + 1] = second;
    this.values[offset + 2] = third;
    this.count += 1;
  }

  getValues(): Float32Array {
    return this.values.subarray(0, this.count * 3);
  }
}
