import {matchKey} from '../../domain/names';

/** What headings, badges and genre tags are made of, without accents. */
const WORDS_BY_KIND = {
  english: `a an the and or of for to in on at is are it it's its all my our we we're this that here here's there now new next last not
    good great news set ready almost nearly welcome done success successful complete completed valid verified official confirmed received secured locked reserved
    event events show shows performance performances concert concerts gig gigs item items product products description basket cart selection line date dates time times
    mobile digital electronic print entry pass passes resale standard general advance early bird final first second release regular premium full price tier access guest list
    countdown day days hours week weeks go going left coming up soon upcoming featured popular trending selling fast just added limited availability reminder update notice status info policy policies rules map
    app online box office shop store team customer service member members my stuff page card copy scan tap swipe hold near reader view show hide more what what's when where how`,
  german: `der die das den dem ein eine und oder von vom fur zu zum zur im am ist sind es alle alles mein meine wir du sie hier jetzt neu nachste nachstes nachster
    gute nachrichten vielen herzlichen willkommen dabei geschafft erfolgreich bestatigt gultig bald geht geht's los veranstaltung veranstaltungen termin termine konzert konzerte
    artikel position positionen produkt beschreibung bezeichnung warenkorb auswahl menge eintritt regular vollpreis freie noch tage tagen erinnerung hinweis kundenservice anzeigen`,
  french: `le la les un une et ou de du des pour au aux en dans est c'est tout tous mon ma ton ta tes nous on ici nouveau prochain prochaine prochains
    bonne bon nouvelle bienvenue parti bientot valide confirme confirmee evenement spectacle spectacles seance soiree sortie sorties article articles produit designation panier
    plein reduit normal libre assis debout jours rappel client voir afficher`,
  spanish: `el los las una y o del para al con es esta estas todo todos mi su sus te nos ya aqui nuevo proximo proxima proximos
    buenas noticias bienvenido bienvenida listo esperamos vemos valido valida confirmado confirmada evento concierto conciertos funcion datos articulo producto descripcion concepto carrito
    acceso faltan dias recordatorio cliente ver mostrar`,
  dutch: `het een van voor naar op bij ben bent er alle wij hier nu nieuw volgende goed nieuws welkom gelukt erbij leuk dat komt tot snel bijna zover geldig bevestigd
    evenement voorstelling voorstellingen concerten artikelen omschrijving winkelmand regulier normaal toegang toegangsbewijs nog dagen herinnering klantenservice bekijk toon`,
  genres: `music musik musique musica muziek live rock pop indie alternative metal punk hardcore folk country americana blues jazz soul funk reggae rap hip hop hiphop urban
    electronic electronica electro techno dance classical klassik classique clasica klassiek world latin chanson variete francaise schlager flamenco singer songwriter`,
};

const PLAIN_WORDS = new Set(
  Object.values(WORDS_BY_KIND).flatMap(words => words.split(/\s+/)),
);

/** "Good news", "Next event", "Rock / Pop". A few bands are named so too. */
export function isPlainTalk(text: string): boolean {
  const words = matchKey(text)
    .replaceAll('’', "'")
    .match(/[\p{L}']+/gu);
  return words !== null && words.every(word => PLAIN_WORDS.has(word));
}
