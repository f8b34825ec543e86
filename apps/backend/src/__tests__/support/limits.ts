/** The limiters keep the real time, whatever clock their server was given. */
export const passAnHourOfLimits = server =>
  server.services.context.database.executeSql('update allowances set expire = expire - 3600000')
