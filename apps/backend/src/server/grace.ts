/** How long requests in flight get to finish when the server stops, and then other work. */
export const GRACE_MS = 10_000
