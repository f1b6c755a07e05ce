import {anyOf, wholeWord} from './patterns';

/** What comes before the show's name in a subject line or a sentence. */
export const LEAD_IN = new RegExp(
  `${anyOf(`you['’]?(?:re| are) (?:going|off|all set) (?:to(?: see)?|for), you['’]re seeing, on your way to see, get ready (?:for|to see), reminder that, (?:tickets?|passes) (?:to see|to(?! (?:you|your|a|the (?:event|wait|show|venue|door)))|for),
    (?:order|booking|purchase|confirmation|receipt|reservation)(?: details| confirmed)? for, (?:tickets?|karten|bestellung) für(?: das konzert von)?,
    (?:billets?|places?|commande|réservation) pour(?: le concert de)?, (?:entradas?|compra) para(?: ver a| el concierto de)?, vas a ver a,
    (?:tickets?|kaarten|bestelling)(?: gekocht)? voor(?: het concert van)?, je gaat naar, veel plezier bij, viel spa(?:ß|ss) bei`)}(?: ${anyOf(`the (?:following )?event, die veranstaltung, l['’][ée]v[ée]nement, el evento, het evenement`)})?:? (?<rest>.+)`,
  'i',
);

/** In a subject line a colon is enough, unless an order number follows. */
export const SUBJECT_LEAD_IN = new RegExp(
  `${anyOf(`tickets?, order, booking, confirm\\S*, bestätigung, bestell\\w*, billets?, commande, entradas?, compra`)}: (?!.*(?:#|\\d{5}))(?<rest>.+)`,
  'i',
);

/** What follows the show's name in such a sentence. */
export const LEAD_OUT = new RegExp(
  `(?: ${anyOf(`(?:is|are|has been|have been) (?:now )?(?:here|confirmed|attached|ready|booked|complete|on (?:its|their|the) way), have arrived,
    (?:sind|ist) (?:da|bestätigt), (?:sont|est) (?:confirm|disponible|prêt)\\S*, est[áa]n? (?:confirmad|list)\\S*, (?:zijn|is) (?:bevestigd|binnen), staan klaar`)}.*|(?<=[^!.]{3})[!.])$`,
  'i',
);

/** Marks a date as that of the order, the payment or the delivery. */
export const OTHER_DATE =
  wholeWord(`order(?:ed)?, placed, purchased?, bought, booked, paid, payment, charged, invoice, issued, printed, sent, wrote, deliver(?:y|ed),
  dispatched, available, until, before, expires?, deadline, refunds?, originally, on-? ?sale, will, you['’]ll, bestell\\w*, gekauft, kauf\\w*, rechnung\\w*, abgebucht,
  versand\\w*, commande, achat, disponibles?, [àa] partir, compra, pedido, bestel\\w*, betaald, uiterlijk, 購入, 発券, 申込, 支払, 入金`);

/** Tells an order or a ticket from a newsletter. */
export const PURCHASE = wholeWord(
  `order, booking, confirm\\w*, receipt, total, admission, your tickets?, sec(?:tion)?, seats?, doors, bestell\\w*, einlass, commande, compra, pedido, bestel\\w*, 購入, 当選`,
);

/** A reseller's word to someone who no longer has the tickets. */
export const SOLD_ON = wholeWord(
  `you(?:['’]ve| have)? sold, your (?:tickets?|listing) (?:has |have )?(?:been )?sold, your listing is (?:now )?live`,
);

/** The heading over a list of other shows. */
export const ADVERTS =
  wholeWord(`(?:fans|customers|people) also, you (?:may|might) (?:also )?(?:like|enjoy|love), recommended(?: for you| events| shows), more (?:events|shows|gigs),
  also (?:coming|on sale), coming (?:soon|up), upcoming (?:shows|events) (?:at|near), don['’]t miss, hot tickets, just announced, similar (?:events|shows), könnte (?:ihnen|dir|sie|dich) (?:auch )?\\S+, unsere (?:tipps|empfehlungen),
  vous aimerez, [àa] découvrir, te (?:puede|podría) (?:interesar|gustar), ook (?:leuk|interessant), おすすめ`);

/** Words of the shop, the app or the phone, which a show's name hardly ever holds. */
export const SHOP_TALK =
  wholeWord(`\\w*tickets?\\w*, orders?, booking, confirm\\w*, receipt, purchase, payment, reference, ref, account, (?:sub)?total, fees?, admission, admit,
  standing, seated, stalls, seats?, row, section, ga, barcode, qr, wallet, thanks?, thank you, join us, your, you['’](?:re|ve|ll), details, information, summary, übersicht, overzicht, guarantee, followers, sign in, log in, privacy, terms, unsubscribe,
  refunds?, all ages, (?:view|add to|get|open in|send to|show) (?:a |the )?(?:map|calendar|directions|app|friend|code|in browser|online), lte, [45]g, inbox, events, veranstaltungen, [ée]v[ée]nement(?:s|en), eventos, visa, mastercard, paypal,
  ihre?, deine?, bestell\\w*, \\w*bestätigung, danke?, \\w*platz(?!,? \\d), platzwahl, innenraum, \\w*karten?, meine, votre, vos, merci, commande, (?:e-)?billet\\w*, mes, fosse, placement, tarif, cat[ée]gorie, récapitulatif,
  tus?, mis, gracias, compra, pedido, orden, boletos?, entradas?, resumen, je, jouw, uw, mijn, bedankt, bestel\\w*, \\w+plaats, チケ, 購入, ありがとう, 様, 番号`);

/** "Support" also labels the seller's help desk. */
export const HELP_DESK =
  /\S@\S|\.com\b|\d{3}[ -]?\d{3}|contact us|help ?(?:desk|cent)|customer|\bfaq/i;

export const GREETING =
  /^(?:congrat\w+|glückwunsch|félicitations|¡?enhorabuena|gefeliciteerd|hi|hey|hello|dear|hallo|guten tag|liebe[r]?|sehr geehrter?|bonjour|salut|¡?hola|hoi|beste)\b(?:.*[,!:]| \S+|(?: \S+){0,2}, .*)?$/i;

const BUTTON =
  anyOf(`done, back, close, cancel, edit, next, follow(?:ing)?, invite(?: friends)?, set reminder, about, download, print, share, help, more, menu, home, search, transfer, sell, resell, info, (?:event|venue|more) info(?:rmation)?, directions, map, upcoming, past, plans, going, interested, saved, discover, explore, profile, settings, overview, line-?up,
  (?:my )?(?:shows|gigs|plans), music, sports?, concerts, theat(?:re|er), adult, floor, balcony, vip, early bird, free, reply, forward, today, tonight, fertig, zurück, teilen, suche, mehr, anstehend, vergangen,
  retour, partager, à venir, passés, ok, próximos, pasados, volver, listo, compartir, terug, delen, aankomend, afgelopen, gereed, 完了, 戻る`);
/** One or a row of them, perhaps with counts: "Upcoming (1) Past (14)". */
export const BUTTONS = new RegExp(
  String.raw`^(?:${BUTTON}(?: \(\d+\))?(?:[ |·•]+|$))+$`,
  'i',
);

/** A newsletter has several of these, and the page of one show has a single button. */
export const SALES_PITCH = wholeWord(
  `(?:find|buy|get|book) tickets, (?:buy|book) now, tickets sichern, réservez, comprar entradas, koop (?:tickets|kaarten),
  unsubscribe, newsletter, abmelden, désinscrire, darte de baja, afmelden`,
  'gi',
);
