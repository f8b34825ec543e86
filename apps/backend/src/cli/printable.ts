/** The text on one line, with whatever could steer a terminal or reorder text spelt out. */
export const printable = (text: string) =>
  text.replace(
    /[\p{Control}\p{Bidi_Control}\u2028\u2029]/gu,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`
  )
