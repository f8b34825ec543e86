import { aboutApi } from './about'
import { accountApi } from './account'
import { alertApi } from './alerts'
import { animalApi } from './animal'
import { browseApi } from './browse'
import { feedApi } from './feed'
import { freshnessApi } from './freshness'
import { operatorApi } from './operator'
import { galleryApi } from './gallery'
import { regionApi } from './regions'
import { sharingApi } from './sharing'
import { shelterApi } from './shelters'
import { wishlistApi } from './wishlist'

export const api = {
  ...browseApi,
  ...animalApi,
  ...freshnessApi,
  ...galleryApi,
  ...regionApi,
  ...shelterApi,
  ...sharingApi,
  ...aboutApi,
  ...accountApi,
  ...wishlistApi,
  ...alertApi,
  ...feedApi,
  ...operatorApi,
}
