// The headings that ticket shops and people give their columns, in English, German, French, Spanish, Portuguese,
// Dutch and Italian. Within a field, an earlier heading is preferred. Letter case, accents and word order are ignored.
// A heading after `?` can mean other things too, and counts only where the column's values fit the field.

/** Those languages, in which months and countries are read too. */
export const LANGUAGES = ['en', 'de', 'fr', 'es', 'pt', 'nl', 'it']

/** Headings about a person, which may be joined by a word of `ATTENDEE_WORDS` or `BUYER_WORDS`. */
export const PERSON_HEADINGS = {
  firstName: `first name, first names, given name, given names, forename, first, fname, name given name, vorname,
    prenom, primer nombre, primeiro nome, nome proprio, voornaam`,
  lastName: `last name, surname, family name, last, lname, name family name, nachname, familienname, nom famille,
    apellido, apellidos, sobrenome, apelido, ultimo nome, achternaam, cognome`,
  fullName: `full name, name, names, first last name, first name last name, name surname, badge name, nom complet,
    vollstandiger name, vor nachname, name vorname, nom prenom, nom, nombre completo, nombre apellidos, nombre apellido,
    nombre, nombres, nome completo, nome cognome, nome, nominativo, volledige naam, naam, display name,
    user name original name`,
  email: `email, email address, mail, mail address, email id, email adresse, mailadresse, courriel, adresse mail,
    correo, correo electronico, direccion correo electronico, endereco email, email adres, indirizzo email,
    posta elettronica, work email, business email`,
  company: `company, company name, organisation, organization, organisation name, organization name, org, employer,
    affiliation, institution, business, business name, firma, firmenname, unternehmen, entreprise, societe, empresa,
    organizacion, organizacao, bedrijf, bedrijfsnaam, organisatie, azienda, societa, organizzazione`,
  country: `country, country code, country name, home country, country region, country region name, country residence,
    work country, address country, land, pays, pais, paese, nazione`,
}

export const ATTENDEE_WORDS = `attendee attendees guest guests participant participants registrant delegate visitor member
  person holder ticketholder invitee teilnehmer teilnehmerin teilnehmers gast gaste invite asistente invitado participante
  convidado deelnemer bezoeker partecipante ospite`

export const BUYER_WORDS = `buyer buyers purchaser customer billing invoice order booker registration contact kaufer
  besteller kunde acheteur client comprador cliente koper klant acquirente`

/** Words that change no heading's meaning. */
export const FILLER_WORDS = `the of and your what whats is please enter required optional on at de del du des d la le el
  da do dos di dell della der und et y e en van ihr dein votre tu su seu uw`

/** Words that a status or a refund may be about. Beside any other, it is about something else: `Visa status`. */
export const BOOKING_WORDS = `ticket order line item transaction reservation invitation invite application attendance
  response reply rsvp charge booking registration payment financial purchase sale approval confirmation enrolment
  enrollment attendee guest participant current date time timestamp amount total was has been full fully`

/** Headings about the ticket. After `price` stands what the amount may be for, the likelier first. */
export const TICKET_HEADINGS = {
  email: '?username, ?contact',
  ticketType: `ticket type, ticket type name, ticket name, ticket class, ticket category, ticket title, product,
    product name, item name, line item name, item, ticket release, release, ticket description, registration type,
    admission type, pass type, ticket tier, ticketart, tickettyp, ticketkategorie, produkt, type billet, tarif, produit,
    tipo entrada, tipo ingresso, tipo bilhete, producto, produto, ticketsoort, soort ticket, tipo biglietto, prodotto,
    ?ticket, ?type, ?category, ?pass, ?tier, ?kategorie, ?billet, ?entrada, ?ingresso, ?bilhete, ?biglietto`,
  barcode: `barcode, barcode number, barcode value, barcode id, ticket barcode, qr code, qr code url, qr code data,
    qr code value, qr, secret, ticket secret, ticket code, public id, check in code, scan code, security code,
    strichcode, code barres, code barre, code billet, codigo barras, codigo qr, streepjescode, codice a barre, codice qr,
    ?code, ?codigo, ?codice`,
  ticketId: `attendee number, attendee id, ticket id, ticket reference, ticket ref, api id, guest id, participant id,
    registrant id, teilnehmer id, id billet, id entrada, id ingresso, id biglietto, ?ticket number, ?ticketnummer,
    ?number billet, ?registration id, ?id`,
  orderId: `order number, order id, order code, order reference, order ref, order, booking number, booking id,
    booking reference, transaction id, bestellnummer, bestellcode, bestellung, number commande, commande, number pedido,
    pedido, ordernummer, bestelnummer, number ordine, ordine`,
  status: `status, bestellstatus, zahlungsstatus, teilnehmerstatus, statut, statut commande, statut paiement,
    estado pedido, estado pago, estado pagamento, status pagamento, status pedido, situacao, betaalstatus, stato ordine,
    stato pagamento, ?state, ?payment, ?response, ?etat, ?estado, ?stato, ?transaction type`,
  refunded: `refunded, refund, refunds, refund status, cancelled, canceled, cancellation, cancellation status, declined,
    void, voided, void status, blocked, storniert, erstattet, annule, rembourse, cancelado, reembolsado, geannuleerd,
    annullato, rimborsato`,
  confirmed: `rsvp, attending, going, coming, confirmed, approved, valid, has paid, will you attend, can you attend,
    will you be attending, will you be joining us, are you attending, are you coming, zusage, confirme, confirmado,
    bevestigd, confermato, ?paid, ?registered, ?active, ?bezahlt, ?paye, ?pagado, ?pago, ?betaald, ?pagato`,
  'price ticket': 'unit price, price per ticket, price each, item cost, item price, einzelpreis, prix unitaire',
  'price ticket row': `price paid, ticket price, price, ticket cost, ticket class price, cost, preis, ticketpreis, prix,
    precio, preco, prijs, prezzo`,
  'price row': 'line total, item total, ticket total, ticket revenue',
  'price row order': `total paid, amount paid, amount, total, total price, total amount, gross sales, betrag, summe,
    gesamt, montant, importe, valor, bedrag, totaal, importo, totale, ?paid, ?fee, ?bezahlt, ?paye, ?pagado, ?betaald`,
  'price order': 'order total, order total amount, order amount, order value, grand total, total commande',
  currency: 'currency, currency code, order currency, wahrung, devise, monnaie, moneda, moeda, valuta',
  quantity: `quantity, qty, ticket quantity, number tickets, how many tickets, item quantity, line item quantity,
    party size, anzahl, menge, quantite, cantidad, quantidade, aantal, quantita, ?tickets, ?seats, ?places`,
  soldAt: `order date, purchase date, date purchased, purchased, sold, sale date, order created date, ordered,
    booking date, booked, registration date, registration time, date registered, created, created date, payment date,
    ticket created date, paid date, rsvped, timestamp, submitted, bestelldatum, kaufdatum, anmeldedatum, zeitstempel,
    date commande, date dachat, date achat, date dinscription, horodateur, fecha compra, fecha pedido, marca temporal,
    data compra, data pedido, carimbo data hora, besteldatum, tijdstempel, data ordine, data acquisto,
    informazioni cronologiche, ?registered, ?date, ?date time, ?datum, ?fecha, ?data`,
  soldTime: 'order time, purchase time, bestellzeit, heure commande, hora compra',
}

/** Where one shop's heading means something else than elsewhere, another of its headings gives the shop away. */
export const SHOP_HABITS = [
  // Hi.Events: the id of the ticket's type.
  { beside: 'public id', heading: 'ticket id', means: '' },
  // Shopify: the order's number.
  { beside: 'lineitem name', heading: 'name', means: 'order' },
  // Eventbrite's attendee report: each attendee's own share of the order.
  { beside: 'attendee', heading: 'total paid', means: 'ticket total' },
]
