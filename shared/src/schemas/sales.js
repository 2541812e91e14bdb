// What a sale from the organizer's shop accepts.
import { z } from 'zod'
import {
  blankable,
  contactSchema,
  idFromShop,
  instant,
  orderSchema,
  priceMinor,
  scannedText,
  ticketTypeId,
} from './fields.js'

export const externalId = idFromShop('Give the shop’s id of the ticket')

const registrationSchema = contactSchema.extend({
  ...orderSchema.shape,
  externalId,
  ticketTypeId,
  pricePaidMinor: priceMinor.nullish(),
  soldAt: instant.nullish(),
  altCode: blankable(scannedText),
  status: z.enum(['valid', 'cancelled'], 'Give the status valid or cancelled').nullish(),
})

export const registrationsSchema = z.object({
  registrations: z.array(registrationSchema, 'Give a list of registrations'),
})
