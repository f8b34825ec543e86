import { api } from '@adoption/shared'
import { useMutation } from '@tanstack/react-query'
import { saveJson } from '@/lib/account/save-json'
import { request } from '@/lib/network/api'
import { showFailure } from '@/store/ui/toast'

export const useDataDownload = () =>
  useMutation({
    async mutationFn() {
      const data = await request(api.exportMe, {})
      await saveJson('animal-adoption-data.json', JSON.stringify(data, null, 2))
    },
    onError: showFailure,
  })
