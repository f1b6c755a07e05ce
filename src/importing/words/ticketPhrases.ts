import {anyOf, wholeWord} from './patterns';

/** What comes before the show's name in a subject line or a sentence. */
export const LEAD_IN = new RegExp(
  `${anyOf(`you['’]?(?:re| are) (?:going|off|all set) (?:to(?: see)?|for), you['’]re seeing, on your way to see, see(?:ing)? you for, get ready (?:for|to see), reminder that, (?:tickets?|passes) (?:to see|to(?! (?:you|your|a|the (?:event|wait|show|venue|door)))|for),
    (?:order|booking|purchase|confirmation|receipt|reservation)(?: details| confirmed)? for, (?:tickets?|karten|bestellung) für(?: das konzert von)?,
    (?:billets?|places?|commande|réservation) pour(?: le (?:concert|spectacle) de)?, (?:entradas?|compra) para(?: ver a| el concierto de)?, vas a ver a,
    (?:tickets?|kaarten|bestelling)(?: gekocht)? voor(?: het concert van)?, je gaat naar, veel plezier bij, viel spa(?:ß|ss) bei`)}(?: ${anyOf(`the (?:following )?event, die veranstaltung, l['’][ée]v[ée]nement, el evento, het evenement`)})?:? (?<rest>.+)`,
  'i',
);

/** "See you at Venue for Artist" */
export const INVITATION = new RegExp(
  `${anyOf(`[Ss]ee(?:ing)? you at, [Jj]oin(?:ing)? us at, [Ww]elcom(?:e|ing) you (?:at|to)`)} (?:the )?(?<venue>\\p{Lu}.+?)(?: for (?<act>\\p{Lu}.+))?$`,
  'u',
);

/** In a subject line a colon is enough, unless an order number follows. */
export const SUBJECT_LEAD_IN = new RegExp(
  `${anyOf(`tickets?, order, booking, confirm\\S*, bestätigung, bestell\\w*, billets?, commande, entradas?, compra`)}: (?!.*(?:#|\\d{5}|\\d-\\d{3}))(?<rest>.+)`,
  'i',
);

/** What follows the show's name in such a sentence. */
export const LEAD_OUT = new RegExp(
  `(?: ${anyOf(`(?:is|are|has been|have been) (?:now )?(?:here|confirmed|attached|ready|booked|complete|on (?:its|their|the) way), have arrived,
    was successful, (?:sind|ist|wurden?|war) (?:da|bestätigt|unterwegs|eingegangen|erfolgreich|versandt|verfügbar), (?:stehen|liegen) bereit,
    (?:sont|est|a (?:bien )?été|ont (?:bien )?été) (?:confirm|disponible|prêt|valid|enregistr|arriv)\\S*, vous attendent,
    (?:(?:ya )?est[áa]n?|han? sido|fue|se ha) (?:confirmad|list|exitos|aprobad|realizad|completad|disponible|aquí)\\S*, (?:zijn|is) (?:bevestigd|binnen|gelukt|geslaagd|ontvangen), staan klaar`)}.*|(?<=[^!.]{3})[!.])$`,
  'i',
);

/** Marks a date as that of the order, the payment or the delivery. */
export const OTHER_DATE =
  wholeWord(`order(?:ed)?, placed, purchased?, bought, booked, paid, payment, charged, invoice, issued, printed, sent, wrote, deliver(?:y|ed),
  dispatched, available, until, before, expires?, deadline, refunds?, originally, on-? ?sale, will, you['’]ll, bestell\\w*, gekauft, kauf\\w*, rechnung\\w*, abgebucht,
  versand\\w*, commande, achat, disponibles?, [àa] partir, compra, pedido, bestel\\w*, betaald, uiterlijk, eingegangen, spätestens, transaction, operación, transacción, emisión, pagado, payé, jusqu['’]au, hasta el, aankoop,
  購入, 発券, 申込, 支払, 入金, 受付, 期限, 決済, 以降, まで, 発売, 販売, 抽選`);

/** Tells an order or a ticket from a newsletter. */
export const PURCHASE = wholeWord(
  `order, booking, confirm\\w*, receipt, total, admission, your tickets?, sec(?:tion)?, seats?, doors, my tickets?, qty, quantity, \\d ?[x×], qr, barcode, e-?ticket, ticket ?(?:nr|no|number|nummer), paid, bezahlt, payé, pagado, betaald,
  bestell\\w*, buchung\\w*, einlass, türöffnung, (?:meine?|deine?|ihre?) (?:tickets?|karten?), \\w*gesamt\\w*, anzahl, reihe, stehplatz,
  commande, ouverture des portes, (?:ton|tes|mon|mes|votre) (?:e-)?billets?, placement, quantité, compra, pedido, localizador, puertas, sector, fila, mis? entradas?, cantidad,
  bestel\\w*, totaal\\w*, aantal, (?:zaal|deuren) open, mijn (?:tickets?|kaarten), 購入, 当選, 枚数, 整理番号, 座席, \\d枚`,
);

/** Word that the tickets were sold on, or never won or paid for. */
export const NO_TICKETS = wholeWord(
  `you(?:['’]ve| have)? sold, your (?:tickets?|listing) (?:has |have )?(?:been )?sold, your listing is (?:now )?live, you(?:['’]re| are) (?:now )?on the wait(?:ing )?list,
  (?:application|ballot entry) (?:was|has been) unsuccessful, (?:left|still) in your (?:cart|basket), tickets? wurden? verkauft, (?:stehst|stehen) (?:jetzt )?auf der warteliste, noch (?:im|in \\S+) warenkorb,
  billets? (?:a|ont) été (?:re)?vendus?, êtes (?:inscrit\\S* )?sur (?:la )?liste d['’]attente, panier vous attend, has vendido, estás en (?:la )?lista de espera, siguen en tu carrito,
  tickets? (?:is|zijn) verkocht, je staat op de wachtlijst, 落選とな, 結果:? 落選`,
);

/** The heading over a list of other shows. */
export const ADVERTS =
  wholeWord(`(?:fans|customers|people) also, you (?:may|might) (?:also )?(?:like|enjoy|love), recommended(?: for you| events| shows), more (?:events|shows|gigs),
  also (?:coming|on sale), coming (?:soon|up), upcoming (?:shows|events) (?:at|near), don['’]t miss, hot tickets, just announced, similar (?:events|shows), könnte (?:ihnen|dir|sie|dich) (?:auch )?\\S+, unsere (?:tipps|empfehlungen),
  upcoming shows$, weitere (?:events|konzerte|veranstaltungen|highlights), demnächst, à ne pas manquer, prochainement, nos (?:suggestions|coups de c\\S+), descubre más, te recomendamos, otros eventos, ^binnenkort in, onze tips, こちらも, ^up next, vous aimerez, [àa] découvrir, te (?:puede|podría) (?:interesar|gustar), ook (?:leuk|interessant|iets voor), (?:fans|kunden) kauften auch, ont (?:aussi|également) acheté, también (?:te|compraron), おすすめ`);

/** Words of the shop, the app or the phone, which a show's name hardly ever holds. */
export const SHOP_TALK =
  wholeWord(`\\w*tickets?\\w*, orders?, booking, confirm\\w*, receipt, purchase, payment, reference, ref, account, (?:sub)?total, fees?, admission, admit,
  pre-?sale, vorverkauf, abendkasse, ermäßigt, normalpreis, pr[ée]vente, preventa, anticipada, voorverkoop, 前売, standing, seated, stalls, seats?, row, section, ga, barcode, qr, wallet, thanks?, thank you, join us, know before, (?:good|need) to know, getting (?:t?here|in), please, important, enjoy the, see you (?:there|soon|at), your, you['’](?:re|ve|ll), details, information, summary, übersicht, overzicht, guarantee, followers, \\d+ (?:people|persons?|personen|personnes|personas), \\d+ (?:likes|comments|views|rsvps|attended|interested|going), ago, betaald, bezahlt, sign in, log in, privacy, terms, unsubscribe,
  refunds?, all ages, (?:view|add to|get|open in|send to|show) (?:a |the )?(?:map|calendar|directions|app|friend|code|in browser|online), lte, [45]g, inbox, events, veranstaltungen, [ée]v[ée]nement(?:s|en), eventos, visa, mastercard, paypal,
  ihr(?:e[mnrs]?)?, ihnen, dein(?:e[mnrs]?)?, uns(?:er\\w*)?, bitte, bestell\\w*, \\w*bestätigung, danke?, \\w*platz(?!,? \\d), platzwahl, hinweise?, informationen, viel spa(?:ß|ss), rechnung, \\w*buchung\\w*, innenraum, \\w*karten?, meine, votre, vos, vous, veuillez, merci, commande, (?:e-)?billet\\w*, mes, fosse, placement, tarif, cat[ée]gorie, récapitulatif, détails?, informations, infos, réservation, achat, paiement,
  tus?, mis, gracias, compra, pedido, orden, boletos?, entradas?, resumen, código, detalles?, información, importante, reserva, pago, je, jouw?, ons, onze, uw, mijn, bedankt, bestel\\w*, \\w+plaats, informatie, bevestiging, reservering, veel plezier, チケ, 購入, ありがとう, 様, 番号, 指定席, 自由席, \\d枚, 公演(?:前|終了|情報|詳細), 一覧, について, ください, こちら, ご?案内, 注意, 受付, 内容, 開[場演], 支払, 方法, 情報, メッセージ, プログラム, 抽選, 当選`);

/** "Support" also labels the seller's help desk. */
export const HELP_DESK =
  /\S@\S|\.com\b|\d{3}[ -]?\d{3}|contact us|help ?(?:desk|cent)|customer|\bfaq/i;

export const CREDIT = new RegExp(
  `^${anyOf(`(?:(?:presented|promoted|produced|organi[sz]ed|hosted|powered|sponsored) )?by, (?:präsentiert|veranstaltet) von,
    (?:(?:présenté|organisé|proposé|produit|propulsé) )?par, (?:presentado|organizado|producido) por, (?:georganiseerd|gepresenteerd) door`)} `,
  'i',
);

export const GREETING =
  /^(?:congrat\w+|glückwunsch|félicitations|¡?enhorabuena|gefeliciteerd|hi|hey|hello|dear|hallo|guten tag|liebe[r]?|sehr geehrter?|bonjour|salut|¡?hola|hoi|beste|geachte|servus|moin|grüezi|chère?|estimad[oa]|apreciad[oa]|kia ora)\b(?:.*[,!:]| \S+|(?: \S+){0,2}, .*)?$/i;

const BUTTON =
  anyOf(`done, back, close, cancel, edit, next, follow(?:ing)?, invite(?: friends)?, set reminder, about, download, print, share, help, more, menu, home, search, transfer, sell, resell, info, (?:event|venue|more) info(?:rmation)?, directions, map, upcoming, past, plans, going, interested, saved, discover, explore, profile, settings, overview, line-?up,
  on sale, sold out, artists, posts, library, más info, plus d['’]infos?, mehr infos?, meer info, listings?, selling, buying, sold, active, expired, archived, history, favou?rites, for you, browse, feed, activity, notifications?, messages?, text message, mail, photos, venues, offers?, rewards, purchases, transfers, received, upgrades?, extras, add-ons, merch, schedule, faq, send, save, delete(?: event)?, manage, continue, (?:see|view|show|read) (?:all|more|less), tomorrow,
  (?:my )?(?:shows|gigs|plans), music, sports?, concerts, festivals?, live music, gigs, clubs, konzerte, musik, musique, spectacles, conciertos, m[úu]sica, festivales, concerten, muziek, inkomend, posteingang, boîte de réception, recibidos, theat(?:re|er), adult, floor, balcony, vip, early bird, free, reply, forward, today, tonight, fertig, zurück, teilen, suche, mehr, anstehende?, vergangene?, kommende?, bevorstehende?, aktuelle?, archiv, start(?:seite)?, entdecken, favoriten, merkliste, konto, profil, hilfe, schließen, abbrechen, bearbeiten, weiter(?:leiten|verkaufen)?, verkaufen, übertragen, anfahrt, heute,
  retour, partager, à venir, passés, ok, accueil, recherche, rechercher, découvrir, explorer, favoris, (?:mon )?compte, aide, fermer, annuler, modifier, télécharger, transférer, revendre, itinéraire, historique, aujourd['’]hui,
  buscar, descubrir, explorar, favoritos, perfil, (?:mi )?cuenta, ayuda, cerrar, cancelar, editar, descargar, transferir, vender, enviar, cómo llegar, historial, atrás, hoy, próximos, pasados, volver, listo, compartir, terug, delen, aankomend, afgelopen, gereed, zoeken, ontdek(?:ken)?, favorieten, profiel, sluit(?:en)?, annuleer, wijzig, downloaden, verkopen, doorsturen, route, agenda, verlopen, vandaag,
  完了, 戻る, 閉じる, ホーム, 検索, さがす, マイページ, お気に入り, お知らせ, メニュー, 設定, 編集, 分配(?:する)?, 入場する, リセール, 申込履歴`);
/** One or a row of them, perhaps after a misread icon or with counts: "Upcoming (1) Past (14)". */
export const BUTTONS = new RegExp(
  String.raw`^(?:[a-z] )?(?:${BUTTON}(?: \(\d+\))?(?:[ |·•&/]+|$))+$`,
  'i',
);

const CATEGORY = anyOf(
  `concerts?, music, festivals?, sports?, comedy, th[eé][aâ]t(?:re|er), musicals?, shows?, arts, family, films?, cin[ée]ma, attractions, exhibitions, konzerte, kabarett, kultur, freizeit, familie,
  spectacles, humour, expos?, parcs, loisirs, musées, conciertos, festivales, deportes, teatro, musicales, comedia, humor, familiares, cine, exposiciones, concerten, cabaret`,
);
/** A seller's menu of all that it sells. */
export const MENU = new RegExp(`\\b(?:${CATEGORY}[\\s|·•&,/-]+){3,20}`, 'gi');

/** A newsletter has several of these, and the page of one show has a single button. */
export const SALES_PITCH = wholeWord(
  `(?:find|buy|get|book) tickets, (?:buy|book) now, tickets sichern, réservez, comprar entradas, koop (?:tickets|kaarten),
  unsubscribe, newsletter, abmelden, désinscrire, darte de baja, afmelden`,
  'gi',
);
