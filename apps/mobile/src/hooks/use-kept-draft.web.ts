/** A browser's picked photos do not outlive their page. */
export function useKeptDraft() {}
