import { isCutShort } from '@adoption/shared'
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native'
import { createURL } from 'expo-linking'
import { serverUrl } from '@/lib/network/server-url'
import { incomingLinks } from '@/lib/platform/incoming-links'
import type { RootRoutes } from '@/lib/navigation/routes'

export const linking: LinkingOptions<RootRoutes> = {
  ...incomingLinks,
  prefixes: [createURL('/'), 'adoption://', serverUrl],
  // Not a `*` screen, which matches no link that is cut in the middle of an escape.
  getStateFromPath(link, config) {
    // An animal's short link is the only one outside `app`.
    const path = link.replace(/^\/?a(\/|$)/, '/app/a/')
    const state = isCutShort(path) ? undefined : getStateFromPath(path, config)
    return state ?? (/^\/?app\//.test(path) ? getStateFromPath('app/not-found', config) : undefined)
  },
  config: {
    path: 'app',
    // A link opens above the tabs, so that Back has somewhere to go.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Animals: '',
          Wishlist: 'wishlist',
          Alerts: 'alerts',
          Feed: 'feed',
          Profile: 'profile',
        },
      },
      AnimalDetail: 'animals/:noticeNo',
      LostPet: 'lost-pet',
      ShelterMap: 'animals/:noticeNo/map',
      Shelter: 'shelters/:shelterId',
      PlaceMap: 'shelters/:shelterId/map',
      PhotoViewer: 'photos',
      SharedAnimal: 'a/:code',
      SharedPicks: 'picks',
      SharedSearch: 'search',
      NotFound: 'not-found',
      AnimalNote: 'animals/:noticeNo/note',
      Compare: {
        path: 'compare',
        parse: { animals: (keys: string) => keys.split(',') },
        stringify: { animals: (keys: string[]) => keys.join() },
      },
      SignIn: 'sign-in',
      Nickname: 'nickname',
      BlockedMembers: 'blocked',
      PostDetail: 'posts/:postId',
      ComposePost: 'compose',
    },
  },
}
