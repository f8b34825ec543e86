import { aboutApi } from './about'
import { accountApi } from './accounts'
import { alertApi } from './alerts'
import { animalApi } from './animals'
import { feedApi } from './feed'
import { operatorApi } from './operator'
import { photoApi } from './photos'
import { regionApi } from './regions'
import { shelterApi } from './shelters'
import { wishlistApi } from './wishlist'

export const api = {
  ...animalApi,
  ...photoApi,
  ...regionApi,
  ...shelterApi,
  ...aboutApi,
  ...accountApi,
  ...wishlistApi,
  ...alertApi,
  ...feedApi,
  ...operatorApi,
}
