import { randomUUID } from 'node:crypto'
import { notificationModules } from './notifications'

const released = { release() {} }

/** The libraries that would ask the system or the user, answering from the phone's state. */
export function systemModules(phone, listen) {
  const ask = permission => async () => {
    phone.prompts.push(permission)
    return { granted: phone.userAllows }
  }

  function manipulate(uri, limits) {
    phone.compressed.push([uri, limits])
    const saveAsync = async ({ format }) => ({ uri: `${uri}.${format}` })
    return { ...released, renderAsync: async () => ({ ...released, saveAsync }) }
  }

  return {
    ...notificationModules(phone, listen),
    'expo-crypto': { randomUUID },
    'expo-secure-store': {
      getItemAsync: async key => phone.keychain.get(key) ?? null,
      setItemAsync: async (key, value) => void phone.keychain.set(key, value),
    },
    'expo-linking': {
      createURL: path => `adoption://${path}`,
      addEventListener: listen,
      getLinkingURL: () => phone.link,
      clearInitialURL: () => void (phone.link = null),
      openSettings: async () => void phone.prompts.push('settings'),
    },
    'expo-web-browser': { openAuthSessionAsync: phone.browser },
    'expo-image-picker': {
      requestCameraPermissionsAsync: ask('camera'),
      launchCameraAsync: phone.camera,
      launchImageLibraryAsync: phone.gallery,
      getPendingResultAsync: async () => phone.pendingPicks.pop() ?? null,
    },
    'expo-image-manipulator': { SaveFormat: { WEBP: 'webp' }, ImageManipulator: { manipulate } },
    'expo-location': { requestForegroundPermissionsAsync: ask('location') },
    'react-native-maps': { __esModule: true, default: 'MapView', Marker: 'Marker' },
    '@gorhom/bottom-sheet': {
      __esModule: true,
      ...jest.requireActual('@gorhom/bottom-sheet/mock'),
    },
    // The real one needs its Babel plugin to have seen the app's code.
    'react-native-reanimated': jest.requireActual('react-native-reanimated/mock'),
  }
}
