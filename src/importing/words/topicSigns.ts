import {signsOf, wholeWord} from './patterns';
import {SPORT} from './sport';
import {OTHER_OUTING, SHOW, TRAVEL} from './topics';

// The vocabulary of each kind of booking. A band may be named after any one of these words, so they count only in numbers.

const MUSIC_SIGNS =
  wholeWord(`\\w*concerts?, gigs?, \\w*konzert\\w*, conciertos?, concerten, optredens?, music, musik, musique, m[úu]sica, muziek, festival, bands?, artists?, artistes?, artistas?, artiest, künstler,
  headliner, line-?up, [aá]lbum, dj, rock, punk, indie, hip-?hop, songs?, songwriter, singer, sänger(?:in)?, chansons?, chanteu(?:r|se), bandas?, canciones, cantante, zanger(?:es)?, orchest(?:ra|er|re), orquesta, orkest, symphony, r[eé]cital, jazz, acoustic, live, tour, tourn[ée]e, gira, curfew, earplugs, promoter,
  support (?:from|acts?), special guests?, vorband, première partie, teloner[oa]s?, voorprogramma,
  general admission, standing, stehpl[aä]tze?, innenraum, fosse, debout, pista, staanplaats(?:en)?,
  ライブ, コンサート, アーティスト, ミュージック, 演奏, 音楽, ツアー, 開演, 出演, スタンディング, ドリンク代?, 整理番号`);

const JOURNEY_SIGNS =
  wholeWord(`depart(?:ing)?, arriv(?:al|e), flights?, trains?, rail(?:ways?)?, coach, carriage, journey, itinerary, fare, baggage, luggage, one[ -]way, round[ -]trip, (?:standard|first|business) class, economy,
  \\w*ankunft, (?:hin|rück|einfache )fahrt, fahrg[aä]ste?, reisende\\w*, zug(?:bindung)?, wagen, bahncard, umstieg, gepäck,
  départ, arrivée, voyageurs?, passagers?, trajet, correspondance, [12](?:e|nde|[èe]re) classe, bagages?,
  salida, llegada, origen, destino, tren, coche, vag[óo]n, and[ée]n, pasajeros?, viajeros?, trayecto, billetes?, turista, equipaje,
  vertrek, aankomst, trein, spoor, rijtuig, reizigers?, (?:heen|terug)reis, reisdatum, [12]e klas,
  乗車, 列車, 号車, 出発, 到着, 新幹線, 便名, 運賃`);

const STAY_SIGNS =
  wholeWord(`h[oô]tel, motel, hostel, check-?in, check-?out, \\d+ nights?, your stay, (?:double|twin|single|king|queen) (?:room|bed), room type, breakfast,
  anreise, abreise, \\d+ nächte, übernachtung\\w*, \\w*zimmer, aufenthalt, unterkunft, frühstück, \\d+ nuits?, chambres?, séjour, petit-déjeuner,
  \\d+ noches?, habitaci[óo]n, estancia, alojamiento, desayuno, huésped(?:es)?, \\d+ nacht(?:en)?, \\w*kamer, verblijf, (?:in|uit)checken, ontbijt,
  宿泊, ホテル, チェックイン, チェックアウト, 朝食, \\d泊`);

const MEAL_SIGNS =
  wholeWord(`restaurante?, tables?, diners?, dining, party (?:of|size), \\d+ (?:guests|people|personen|personnes|personas), dietary, reservation, reservierung, tasting, lunch, dinner,
  tisch\\w*, couverts, déjeuner, dîner, dégustation, mesa, comensales, cena, tafel, レストラン, ご来店, コース, \\d名様`);

const APPOINTMENT_SIGNS =
  wholeWord(`appointment, patient, clinic, dental, dentiste?, salon, stylist, instructor, membership, check-?up, \\w*praxis, \\w*arzt, behandlung, kurs,
  consultation, praticien, docteur, cita, consulta, paciente, cl[íi]nica, afspraak, \\w*(?:tand|huis)arts, 診察, クリニック, 歯科`);

const PARCEL_SIGNS =
  wholeWord(`shipped, shipment, tracking, parcel, carrier, returns, vinyl, \\d?x?lp, cd, t-shirt, hoodie, size, pre-?order, sku,
  sendung\\w*, paket, lieferung, größe, colis, expédiée?, vinyle, taille, paquete, seguimiento, vinilo, talla, pakket, bezorg\\w*, maat, 発送, 配送, お届け, 商品`);

const FILM_SIGNS =
  wholeWord(`cin[eé]\\w*, \\w*kino\\w*, bioscoop, movies?, film\\w*, screen(?=:?\\s\\d), auditorium \\d+, [23]d, 4dx, imax, dolby, rated (?:r|pg|g), pg-13, 12a, run(?:ning )?time, \\d{2,3} min\\w*, trailers, popcorn, recliner, subtitle[sd],
  fsk(?: ab)? \\d+, omu, vost(?:fr?)?, vf, vose, pel[íi]cula, 映画, 上映, シネマ, スクリーン, 字幕, 吹替, 作品`);

const VISIT_SIGNS =
  wholeWord(`exhibitions?, \\w*museum, galler(?:y|ies), zoo, aquarium, theme park, attractions?, rides, opening hours, park open\\w*, freizeitpark, öffnungszeiten, therme, parc d['’]attractions, atracciones, pretpark, attracties, dag(?:entree|kaart|ticket), 入園, パスポート, 営業時間, timed[ -](?:entry|ticket), time ?slot, entry (?:time|slot), your visit, visitors?, day (?:pass|ticket|admission), park (?:admission|entry|hours), audio ?guide, guided,
  \\w*ausstellung, zeitfenster, tageskarte, führung, besuch\\w*, mus[ée]e, exposition, créneau, visite, museo, exposici[óo]n, visita, audioguía, tentoonstelling, tijdslot, bezoek\\w*,
  展覧会, 美術館, 博物館, 入館, 観覧, 水族館`);

const STAGE_SIGNS =
  wholeWord(`comedy, comedians?, stand[ -]?up, musical, ballett?, oper, operette, matinee, cast, playwright, (?:a|the|s) play, west end, touring production, starring, directed by, komödie, kabarett, schauspiel\\w*, inszenierung, regie, lesung,
  comédie, humour, (?:one|seul)[ -](?:(?:wo)?man|en)[ -](?:show|scène), mise en scène, pièce de, spectacle d['’]humour,  comedia, humor, mon[óo]logos?, obra, cabaret, toneel\\w*,
  ミュージカル, 舞台, 演劇, お笑い, 落語, 漫才, 歌舞伎`);

const MATCH_SIGNS =
  wholeWord(`match, game, v(?= ), fixture, league, season, turnstiles?, (?:home|away) (?:team|fans|supporters|end), (?:north|south|east|west|main) stand, first pitch, puck drop, round \\d+,
  gegen, heim, gästeblock, saison, \\w*liga, \\w*pokal, journée, championnat, temporada, copa, seizoen, competitie, 試合, 対戦, リーグ, キックオフ, 内野, 外野`);

const TALK_SIGNS =
  wholeWord(`conf[eé]rence, summit, meetup, webinar, workshop, seminar, speakers?, keynote, networking, registration, badge, expo,
  konferenz, kongress, tagung, vortrag, fachbesucher, atelier, congrès, conferencia, congreso, taller, congres, lezing, セミナー, 講演, 勉強会`);

export const MUSIC = signsOf([SHOW, MUSIC_SIGNS]);
/** What else people hold tickets for. */
export const OTHER_OUTINGS = [
  [SPORT, MATCH_SIGNS],
  [OTHER_OUTING, STAGE_SIGNS],
  [FILM_SIGNS],
  [VISIT_SIGNS],
  [TALK_SIGNS],
].map(signsOf);
export const OTHER_BOOKINGS = [
  [TRAVEL, JOURNEY_SIGNS],
  [STAY_SIGNS],
  [MEAL_SIGNS],
  [APPOINTMENT_SIGNS],
  [PARCEL_SIGNS],
].map(signsOf);
