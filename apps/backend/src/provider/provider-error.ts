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

/** Unlike the day's quota, this limit lifts by the next second. */
export class TooFastError extends ProviderError {
  constructor() {
    super("The provider's limit of calls in one second was reached (code 23)", true)
  }
}
