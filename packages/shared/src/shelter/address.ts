/** A road or a village with its number. Floors, buildings and notes come after it. */
export const STREET = /(\S{1,20}[로길리동가]) ?(산? ?\d+(?:-\d+)?)(?:번지)?(?![\d가-힣-])/

/** An address as far as its street number, since a map's search trips over what follows. */
export function streetAddress(address: string) {
  const street = STREET.exec(address)
  return street ? address.slice(0, street.index + street[0].length) : address
}
