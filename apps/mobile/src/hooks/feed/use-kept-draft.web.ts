/** A browser's picked photos do not outlive their page. */
export const useKeptDraft = () => ({ forget() {} })
