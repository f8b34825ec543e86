// The linter keeps these out of our code. Here our libraries must do without them too.
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) {
    Reflect.deleteProperty(Intl, name)
  }
}
delete Array.fromAsync
delete Array.prototype.toSorted
for (const name of ['toSorted', 'toReversed', 'with']) {
  Reflect.deleteProperty(Object.getPrototypeOf(Int32Array.prototype), name)
}
