export function markLanguage(language: string) {
  document.documentElement.lang = language
}
