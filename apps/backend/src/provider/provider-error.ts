/** Its message names the cause and never holds the address, in which the key travels. */
export class ProviderError extends Error {
  constructor(
    message: string,
    /** Whether asking again at once may help. */
    readonly passing = false
  ) {
    super(message)
  }
}
