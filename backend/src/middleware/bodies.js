// Reads request bodies. Routes do so after their guard, so a stranger's body is never read.
import express from 'express'
import { MB } from '../../../shared/src/limits.js'
import { invalid, tooLarge } from '../utils/apiError.js'
import { withinShare } from './needsRoom.js'

/** Refuses at once a body that announces more than `bytes`, where a parser would first read it all. */
export function atMost(bytes, message) {
  return (req, _res, next) => next(Number(req.headers['content-length']) > bytes ? tooLarge(message) : undefined)
}

// A body of another type is left unread, and would pass for an empty one.
function wasJson(req, _res, next) {
  const sentBody = req.headers['content-length'] > 0 || 'transfer-encoding' in req.headers
  next(sentBody && !req.body ? invalid('Send the body as JSON, with Content-Type: application/json') : undefined)
}

const jsonUpTo = (megabytes) => {
  const limit = megabytes * MB
  const verify = (req, _res, bytes) => (req.bodyBytes = bytes.length)
  return [atMost(limit, `Send at most ${megabytes} MB`), express.json({ limit, verify }), wasJson, withinShare]
}

export const json = jsonUpTo(1)

/** For batches of operations or registrations. */
export const largeJson = jsonUpTo(8)
