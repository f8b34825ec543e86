import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

export type TabRoutes = {
  Animals: undefined
  Wishlist: undefined
  Alerts: undefined
  Feed: undefined
  Profile: undefined
}

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined
  AnimalDetail: { noticeNo: string }
  LostPet: undefined
  ShelterMap: { noticeNo: string }
  Shelter: { shelterId: string }
  PlaceMap: { shelterId: string }
  /** Those of the screen that opened it, which is where a reload on the web leads. */
  PhotoViewer: { noticeNo?: string; postId?: string } | undefined
  SharedAnimal: { code: string }
  SharedPicks: { a?: string | string[] } | undefined
  /** The link's query, unchecked. */
  SharedSearch: Record<string, string | string[] | null> | undefined
  NotFound: undefined
  AnimalNote: { noticeNo: string }
  Compare: { animals?: string[] } | undefined
  SignIn: undefined
  Nickname: undefined
  BlockedMembers: undefined
  PostDetail: { postId: string }
  /** With a post's id, it edits that post. */
  ComposePost: { postId?: string } | undefined
}

export type ScreenProps<Name extends keyof RootRoutes> = NativeStackScreenProps<RootRoutes, Name>

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's own way to type `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends RootRoutes {}
  }
}
