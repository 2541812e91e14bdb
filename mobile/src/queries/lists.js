// Lists into and out of the open event.
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query'
import { useId } from 'react'
import { importQuery } from '@organizer/shared/lists.js'
import { MINUTE } from '@organizer/shared/times.js'
import { useEvent } from '../context/EventContext.jsx'
import { useSession } from '../context/SessionContext.jsx'
import { EVENTS } from './events.js'

const TRANSFER_MS = 10 * MINUTE

// The file's bytes stay untouched, so that the server can judge what it is.
function useSend(file) {
  const { api } = useSession()
  const { path } = useEvent()
  const headers = { 'Content-Type': 'application/octet-stream' }
  return (options, signal) =>
    api.post(`${path}/imports?${importQuery(options)}`, file.bytes, { headers, timeout: TRANSFER_MS, signal })
}

/** The query of what importing `file` would do: `{ report }`, or `{ refusal }` when the list cannot be read yet. */
export function useListPreview(file, options) {
  const send = useSend(file)
  async function queryFn({ signal }) {
    try {
      return { report: await send({ ...options, preview: 1 }, signal) }
    } catch (error) {
      // Trying again would not help with these.
      if ([409, 413, 422].includes(error.status)) return { refusal: error.reply }
      if (error.reason === 'proxy_limit') return { refusal: error.reply }
      throw error
    }
  }
  return useQuery({
    queryKey: ['listPreview', useId(), options],
    queryFn,
    placeholderData: keepPreviousData,
    // A return to the app must not send the file again.
    staleTime: 'static',
    gcTime: 0,
  })
}

/** The mutation that imports `file` with the options `chosen` in its preview, and those `confirmed` at the end. */
export function useListUpload(file) {
  const send = useSend(file)
  const queryClient = useQueryClient()
  return useMutation({
    mutationFn: ({ chosen, confirmed }) => send({ ...chosen, ...confirmed }),
    // An import may add ticket types.
    onSettled: () => void queryClient.invalidateQueries({ queryKey: EVENTS }),
  })
}

/** Gives `download(format)`, which resolves with the export's bytes. */
export function useListDownload() {
  const { api } = useSession()
  const { path } = useEvent()
  return async (format) =>
    new Uint8Array(
      await api.get(`${path}/export?format=${format}`, { responseType: 'arraybuffer', timeout: TRANSFER_MS }),
    )
}
