// Only a web page has a poster.
export function removePosterSoon() {}
export function limitPoster() {}
