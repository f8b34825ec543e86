const { withGradleProperties } = require('expo/config-plugins')

const key = 'AsyncStorage_db_size_in_MB'

/** At Android's default of 6 MB, the saved animals of a long wishlist would crowd out its notes. */
module.exports = config =>
  withGradleProperties(config, mod => {
    const others = mod.modResults.filter(property => property.key !== key)
    mod.modResults = [...others, { type: 'property', key, value: '64' }]
    return mod
  })
