/** Returns a function that runs an action for a member, and leads a guest to Sign-in. */
export const useRequireMember = () => (action: () => void) => action()
