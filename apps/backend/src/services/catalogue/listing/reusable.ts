/**
 * Gives every caller the same array, of at least the length asked for. Large arrays lie outside the
 * heap, so a new one for each request would pile up by the megabyte before a collection came.
 */
export function reusable<Numbers extends ArrayLike<number>>(make: (length: number) => Numbers) {
  let array = make(0)
  return (length: number) => (array.length >= length ? array : (array = make(length)))
}
