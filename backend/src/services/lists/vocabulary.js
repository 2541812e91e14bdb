// The headings that ticket shops and people give their columns, in English, German, French, Spanish, Portuguese,
// Dutch and Italian. Within a field, an earlier heading is preferred. Letter case, accents and word order are ignored.

const list = (text) => text.split(',').map((phrase) => phrase.trim())

/** Headings about a person, which may be joined by a word of `ATTENDEE_WORDS` or `BUYER_WORDS`. */
export const PERSON_HEADINGS = {
  firstName: list(`first name, first names, given name, given names, forename, first, fname, name given name, vorname,
    prenom, primer nombre, primeiro nome, nome proprio, voornaam`),
  lastName: list(`last name, surname, family name, last, lname, name family name, nachname, familienname, nom famille,
    apellido, apellidos, sobrenome, apelido, ultimo nome, achternaam, cognome`),
  fullName: list(`full name, name, names, first last name, first name last name, name surname, badge name,
    vollstandiger name, vor nachname, name vorname, nom complet, nom prenom, nom, nombre completo, nombre apellidos,
    nombre apellido, nombre, nombres, nome completo, nome cognome, nome, nominativo, volledige naam, naam,
    display name, user name original name`),
  email: list(`email, email address, mail, mail address, email id, email adresse, mailadresse, courriel, adresse mail,
    correo, correo electronico, direccion correo electronico, endereco email, email adres, indirizzo email,
    posta elettronica, work email, business email`),
  company: list(`company, company name, organisation, organization, organisation name, organization name, org,
    employer, affiliation, institution, business, business name, firma, firmenname, unternehmen, entreprise, societe,
    empresa, organizacion, organizacao, bedrijf, bedrijfsnaam, organisatie, azienda, societa, organizzazione`),
  country: list(`country, country code, country name, home country, country region, country region name,
    country residence, work country, address country, land, pays, pais, paese, nazione`),
}

export const ATTENDEE_WORDS = list(`attendee, attendees, guest, guests, participant, participants, registrant, delegate,
  visitor, member, person, holder, ticketholder, invitee, teilnehmer, teilnehmerin, teilnehmers, gast, gaste, invite,
  asistente, invitado, participante, convidado, deelnemer, bezoeker, partecipante, ospite`)

export const BUYER_WORDS = list(`buyer, buyers, purchaser, customer, billing, invoice, order, booker, registration,
  contact, kaufer, besteller, kunde, acheteur, client, comprador, cliente, koper, klant, acquirente`)

/** Words that change no heading's meaning. */
export const FILLER_WORDS =
  list(`the, of, and, your, what, whats, is, please, enter, required, optional, on, at, de, del,
  du, des, d, la, le, el, da, do, dos, di, dell, della, der, und, et, y, e, en, van, ihr, dein, votre, tu, su, seu, uw`)

/** Headings about the ticket. */
export const TICKET_HEADINGS = {
  ticketType: list(`ticket type, ticket type name, ticket name, ticket class, ticket category, ticket title, product,
    product name, item name, line item name, item, ticket release, release, ticket description, registration type,
    admission type, pass type, ticket tier, ticketart, tickettyp, ticketkategorie, produkt, type billet, tarif,
    produit, tipo entrada, tipo ingresso, tipo bilhete, producto, produto, ticketsoort, soort ticket, tipo biglietto,
    prodotto`),
  barcode: list(`barcode, barcode number, barcode value, barcode id, ticket barcode, qr code, qr code url, qr code data,
    qr code value, qr, secret, ticket secret, ticket code, public id, check in code, scan code, security code,
    strichcode, code barres, code barre, code billet, codigo barras, codigo qr, streepjescode, codice a barre,
    codice qr`),
  ticketId: list(`attendee number, attendee id, ticket id, ticket reference, ticket ref, api id, guest id,
    participant id, registrant id, teilnehmer id, id billet, id entrada, id ingresso, id biglietto`),
  orderId: list(`order number, order id, order code, order reference, order ref, order, booking number, booking id,
    booking reference, transaction id, bestellnummer, bestellcode, bestellung, number commande, commande,
    number pedido, pedido, ordernummer, bestelnummer, number ordine, ordine`),
  status: list(`status, attendee status, ticket status, order status, payment status, approval status, guest status,
    registration status, booking status, financial status, rsvp status, participant status, ticket state, order state,
    bestellstatus, zahlungsstatus, teilnehmerstatus, statut, statut commande, statut paiement, statut participant,
    estado pedido, estado pago, estado pagamento, status pagamento, status pedido, situacao, betaalstatus,
    stato ordine, stato pagamento`),
  refunded: list(`refunded, refunded amount, amount refunded, refund amount, refund status, refund date,
    cancelled, canceled, cancellation date, void, voided, void status, blocked, storniert,
    erstattet, annule, rembourse, cancelado, reembolsado, geannuleerd, annullato, rimborsato`),
  confirmed: list(`rsvp, attending, going, coming, confirmed, approved, valid, has paid,
    will you attend, will you be attending, can you attend, are you attending, are you coming, zusage, confirme,
    confirmado, bevestigd, confermato`),
  currency: list('currency, currency code, order currency, wahrung, devise, monnaie, moneda, moeda, valuta'),
  quantity: list(`quantity, qty, ticket quantity, number tickets, number of tickets, how many tickets, item quantity,
    line item quantity, party size, anzahl, menge, quantite, cantidad, quantidade, aantal, quantita`),
  soldAt: list(`order date, purchase date, date purchased, purchased, sold, sale date, order created date, ordered,
    booking date, booked, registration date, registration time, date registered, created, created date,
    ticket created date, payment date, paid date, rsvped, timestamp, submitted, bestelldatum, kaufdatum, anmeldedatum,
    zeitstempel, date commande, date dachat, date achat, date dinscription, horodateur, fecha compra, fecha pedido,
    marca temporal, data compra, data pedido, carimbo data hora, besteldatum, tijdstempel, data ordine,
    data acquisto, informazioni cronologiche`),
  soldTime: list('order time, purchase time, bestellzeit, heure commande, hora compra'),
}

/** Headings of amounts, by what they may be the price of. The first of those is taken when nothing shows another. */
export const PRICE_HEADINGS = [
  [['ticket'], list('unit price, price per ticket, price each, item cost, item price, einzelpreis, prix unitaire')],
  [
    ['ticket', 'row'],
    list(`price paid, ticket price, price, ticket cost, ticket class price, cost, preis, ticketpreis, prix, precio,
      preco, prijs, prezzo`),
  ],
  [['row'], list('line total, item total, ticket total, ticket revenue')],
  [
    ['row', 'order'],
    list(`total paid, amount paid, amount, total, total price, total amount, gross sales, betrag, summe, gesamt,
      montant, importe, valor, bedrag, totaal, importo, totale`),
  ],
  [['order'], list('order total, order total amount, order amount, order value, grand total, total commande')],
]

/** Headings that can mean other things too. They count only where the column's values fit the field. */
export const VAGUE_HEADINGS = {
  email: list('username, contact'),
  ticketType: list('ticket, type, category, pass, tier, kategorie, billet, entrada, ingresso, bilhete, biglietto'),
  barcode: list('code, codigo, codice'),
  ticketId: list('ticket number, ticketnummer, number billet, registration id, id'),
  status: list('state, payment, response, etat, estado, stato'),
  confirmed: list('paid, registered, active, bezahlt, paye, pagado, pago, betaald, pagato'),
  price: list('paid, fee, bezahlt, paye, pagado, pago, betaald, pagato, tarif'),
  quantity: list('tickets, seats, places'),
  soldAt: list('registered, date, date time, datum, fecha, data'),
}

/** A form's questions, which name a field among other words. These too count only where the values fit. */
export const QUESTION_WORDS = {
  email: /\bemail\b/,
  company: /\b(?:company|organi[sz]ation|employer)\b/,
  country: /\bcountry\b/,
  ticketType: /\b(?:which|what) (?:type of |kind of )?ticket\b/,
}

/** Headings that may say whether a ticket stands, by a word of their own among `BOOKING_WORDS` alone. */
export const STANDING_WORDS = {
  refunded: /^(?:refund(?:s|ed)?|cancel(?:l?ed|l?ations?)?|declined?|void(?:ed)?)$/,
  status: /^(?:status|state)$/,
}

/** Beside any other word, a status or a refund is about something else: `Visa status`, `Refund policy accepted`. */
export const BOOKING_WORDS = list(`status, state, ticket, order, line, item, transaction, reservation, invitation,
  invite, application, attendance, response, reply, rsvp, charge, booking, registration, payment, purchase, sale,
  approval, confirmation, enrolment, enrollment, attendee, guest, participant, current, date, time, timestamp, amount,
  total, was, has, been, full, fully`)

/** A form's question whether someone comes at all, and not to a part such as the dinner. */
export const COMING_QUESTION =
  /^(?:will|can|are|do) you (?:be |able to |plan(?:ning)? to )*(?:attend|join|com|go|mak|participat|there)\w*(?: us| it)?(?: (?:at |to |for |in )?(?:the|this|our) event)?$/

/** Headings under which “declined” or “cancelled” is about something other than the ticket. */
export const SIDE_TOPIC =
  /consent|policy|terms|newsletter|marketing|photo|gender|ethnic|dinner|lunch|meal|hotel|workshop|visa|insurance|donation|subscription|membership/i

/** Words that make such a question about something else. */
export const OTHER_TOPIC =
  /\b(?:event|venue|size|many|website|url|phone|role|title|position|industry|vat|id|number|company address|company type|birth)\b/

/** Words that make any heading about someone other than the attendee or the buyer. */
export const OTHER_PERSON = /\b(?:emergency|manager|parent|guardian|assistant|partner|organi[sz]er|host|shipping)\b/i
