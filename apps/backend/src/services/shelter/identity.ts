import { foldText } from '@adoption/shared'
import { STREET } from '@adoption/shared/shelter'
import type { Regions } from '../regions'

const LEGAL_FORM = /\([사재주]\)|사단법인|재단법인|주식회사/g

/** The parts of a shelter's name and address that stay alike however each district types them. */
export function identityOf(regions: Regions, name: string, address: string) {
  const district = regions.locate(address)?.code ?? address.split(' ', 2).join(' ')
  const plain = foldText(address).replace(/\([^()]*\)| (?=\d+번?길)/g, '')
  const street = STREET.exec(plain)?.slice(1).join('').replaceAll(' ', '')
  const byName = `${district} ${foldText(name).replace(LEGAL_FORM, '').replaceAll(' ', '')}`
  return {
    /** Two records that share one of these are of one shelter. The surer comes first. */
    marks: street ? [`${district} ${street}`, byName] : [byName],
    /** In the country, one site goes by its road and by its lot, and only their town is the same. */
    site: / (\S+[읍면]) /.exec(plain)?.[1] ?? street,
    street,
  }
}
