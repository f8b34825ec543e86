const isElsewhere = url => !['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname)

/** An issuer defaults to its vendor, so a test that turns one on must also say where it is. */
export function withoutVendors(config) {
  for (const prefix of ['KAKAO', 'GOOGLE', 'APPLE']) {
    if (config[`${prefix}_CLIENT_ID`] && isElsewhere(config[`${prefix}_ISSUER`])) {
      throw new Error(`${prefix}_ISSUER must be on this machine in a test`)
    }
  }
  return config
}
