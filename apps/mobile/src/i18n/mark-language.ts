/** A phone's screen reader tells the language from the text itself. */
export function markLanguage(_language: string) {}
