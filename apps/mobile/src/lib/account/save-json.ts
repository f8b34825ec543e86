import { File, Paths } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

/** Opens the share sheet, from which the file can be saved or sent. */
export async function saveJson(name: string, json: string) {
  const file = new File(Paths.cache, name)
  await file.write(json)
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' })
}
