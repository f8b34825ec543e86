import { foldText } from '../rules/text'

/** Reads entries of `Name: spelling, spelling`, which a semicolon or a new line ends. */
export const glossary = (table: string) =>
  table
    .trim()
    .split(/\s*[\n;]\s*/)
    .map(entry => {
      const [name = '', spellings = ''] = entry.split(': ')
      return { name, spellings: spellings.split(', ') }
    })

/** One spelling for "Shih Tzu", "shih-tzu" and "shihtzu". Korean is spaced as freely. */
export const runTogether = (name: string) => foldText(name).replace(/[ ()'.-]/g, '')

/** Finds these words in text that has no spaces, the longest where several start together. */
export const anyOf = (words: string[]) =>
  new RegExp([...words].sort((a, b) => b.length - a.length).join('|'), 'g')
