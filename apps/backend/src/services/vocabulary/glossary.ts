/** Reads lines of `English: spelling spelling ...` into a map from each spelling. */
export const glossary = (table: string) =>
  new Map(
    table
      .trim()
      .split(/\s*[\n;]\s*/)
      .flatMap(line => {
        const [english = '', spellings = ''] = line.split(': ')
        return spellings.split(' ').map(spelling => [spelling, english] as const)
      })
  )
