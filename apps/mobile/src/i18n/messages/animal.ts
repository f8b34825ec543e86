import { animalMessages } from '@adoption/shared/i18n'

export const { en, ko } = animalMessages
