import {matchKey} from '../../domain/names';

/** Touring stops, without accents. They help where a line gives no other sign of being a place; any other city is known by its position. */
const CITIES_BY_AREA = {
  britainAndIreland: `london, manchester, birmingham, glasgow, edinburgh, leeds, liverpool, bristol, brighton, cardiff, newcastle, newcastle upon tyne,
    nottingham, sheffield, oxford, cambridge, southampton, norwich, leicester, coventry, wolverhampton, portsmouth, bournemouth, exeter, plymouth, hull,
    bradford, halifax, sunderland, gateshead, middlesbrough, salford, blackpool, milton keynes, northampton, margate, swansea, aberdeen, dundee, belfast,
    dublin, cork, galway, limerick`,
  unitedStates: `new york, new york city, nyc, brooklyn, los angeles, inglewood, anaheim, san francisco, oakland, berkeley, san jose, sacramento, san diego,
    chicago, boston, seattle, portland, austin, dallas, fort worth, houston, san antonio, denver, nashville, memphis, atlanta, miami, orlando, tampa,
    philadelphia, pittsburgh, baltimore, washington, detroit, cleveland, columbus, cincinnati, indianapolis, louisville, milwaukee, minneapolis, st. paul,
    st. louis, kansas city, omaha, tulsa, oklahoma city, raleigh, las vegas, salt lake city, albuquerque, tucson, new orleans, phoenix`,
  canada: `toronto, montreal, vancouver, ottawa, calgary, edmonton, winnipeg`,
  germanSpeaking: `berlin, hamburg, munchen, munich, koln, cologne, frankfurt, frankfurt am main, stuttgart, dusseldorf, leipzig, dresden, hannover, bremen,
    dortmund, essen, bochum, oberhausen, gelsenkirchen, duisburg, wuppertal, bonn, aachen, munster, bielefeld, osnabruck, braunschweig, kiel, lubeck, rostock,
    potsdam, magdeburg, erfurt, jena, chemnitz, kassel, wiesbaden, mainz, darmstadt, offenbach, mannheim, heidelberg, karlsruhe, freiburg, saarbrucken, ulm,
    augsburg, regensburg, wurzburg, erlangen, nurnberg, wien, vienna, graz, linz, salzburg, innsbruck, zurich, basel, bern, luzern, winterthur`,
  frenchSpeaking: `paris, nanterre, saint-denis, boulogne-billancourt, lyon, villeurbanne, marseille, lille, bordeaux, toulouse, nantes, rennes, strasbourg,
    montpellier, nimes, toulon, grenoble, saint-etienne, clermont-ferrand, dijon, metz, reims, amiens, rouen, caen, le havre, le mans, brest, angers, orleans,
    limoges, la rochelle, geneve, geneva, lausanne, bruxelles, brussels, liege, esch-sur-alzette`,
  dutchSpeaking: `amsterdam, rotterdam, utrecht, den haag, the hague, tilburg, eindhoven, groningen, nijmegen, haarlem, leiden, arnhem, breda, den bosch,
    zwolle, deventer, enschede, hengelo, maastricht, leeuwarden, amersfoort, alkmaar, brussel, antwerpen, antwerp, gent, ghent, brugge, leuven, hasselt, kortrijk`,
  iberia: `madrid, barcelona, badalona, valencia, sevilla, seville, bilbao, barakaldo, malaga, zaragoza, granada, cordoba, cadiz, murcia, alicante, palma,
    valladolid, salamanca, pamplona, san sebastian, donostia, vitoria-gasteiz, santander, gijon, oviedo, vigo, a coruna, santiago de compostela, girona,
    lisboa, lisbon, porto`,
  restOfEurope: `milano, milan, roma, rome, bologna, torino, firenze, napoli, copenhagen, kobenhavn, aarhus, stockholm, goteborg, gothenburg, malmo, oslo,
    bergen, helsinki, reykjavik, prague, praha, warsaw, warszawa, krakow, budapest, zagreb, athens, istanbul`,
  latinAmerica: `mexico city, ciudad de mexico, cdmx, guadalajara, monterrey, bogota, medellin, lima, buenos aires, montevideo, santiago, sao paulo, rio de janeiro`,
  asiaPacific: `sydney, melbourne, brisbane, perth, adelaide, canberra, hobart, auckland, wellington, christchurch, tokyo, osaka, nagoya, yokohama, kyoto,
    fukuoka, sapporo, seoul, taipei, bangkok, manila, jakarta, mumbai, singapore, 東京, 大阪, 名古屋, 横浜, 福岡, 札幌, 京都, 神戸, 仙台, 広島`,
};

const CITIES = new Set(
  Object.values(CITIES_BY_AREA).flatMap(names => names.split(/,\s+/)),
);

export function isKnownCity(text: string): boolean {
  return CITIES.has(matchKey(text));
}

/** The city that a name ends in: "Stadthalle Kassel". */
export function cityEnding(name: string): string | undefined {
  const words = name.split(' ').slice(1);
  return [words.slice(-2), words.slice(-1)]
    .map(ending => ending.join(' '))
    .find(isKnownCity);
}

/** The city that a longer name starts with. */
export function cityStarting(name: string): string | undefined {
  const words = name.split(' ').slice(0, -1);
  return [words.slice(0, 2), words.slice(0, 1)]
    .map(start => start.join(' '))
    .find(isKnownCity);
}
