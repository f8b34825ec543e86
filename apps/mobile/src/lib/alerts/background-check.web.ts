export function defineBackgroundCheck() {}
