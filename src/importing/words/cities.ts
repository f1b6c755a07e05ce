import {matchKey} from '../../domain/names';

/** Touring stops, without accents. They help where a line gives no other sign of being a place; any other city is known by its position. */
const CITIES_BY_AREA = {
  britainAndIreland: `london, manchester, birmingham, glasgow, edinburgh, leeds, liverpool, bristol, brighton, cardiff, newcastle, newcastle upon tyne,
    nottingham, sheffield, oxford, cambridge, southampton, norwich, leicester, coventry, wolverhampton, portsmouth, bournemouth, exeter, plymouth, hull,
    bradford, halifax, sunderland, gateshead, middlesbrough, salford, blackpool, milton keynes, northampton, margate, swansea, aberdeen, dundee, belfast,
    dublin, cork, galway, limerick, kilkenny, killarney, derry, stirling, inverness, dunfermline, wrexham, llandudno, ipswich, colchester, guildford, swindon, stoke-on-trent,
    doncaster, huddersfield, wakefield, scarborough, stockton-on-tees, hebden bridge, birkenhead, warrington, stockport, cheltenham, gloucester, torquay, falmouth, eastbourne, kingston upon thames`,
  unitedStates: `new york, new york city, nyc, brooklyn, los angeles, inglewood, anaheim, san francisco, oakland, berkeley, san jose, sacramento, san diego,
    chicago, boston, seattle, portland, austin, dallas, fort worth, houston, san antonio, denver, nashville, memphis, atlanta, miami, orlando, tampa,
    philadelphia, pittsburgh, baltimore, washington, detroit, cleveland, columbus, cincinnati, indianapolis, louisville, milwaukee, minneapolis, st. paul,
    st. louis, kansas city, omaha, tulsa, oklahoma city, raleigh, las vegas, salt lake city, albuquerque, tucson, new orleans, phoenix,
    asheville, carrboro, chapel hill, greensboro, charlottesville, knoxville, chattanooga, jacksonville, fort lauderdale, st. petersburg, gainesville, tallahassee, baton rouge,
    little rock, des moines, iowa city, grand rapids, ann arbor, bloomington, saint paul, boise, spokane, tacoma, reno, fort collins, colorado springs, santa fe, el paso, tempe,
    santa cruz, santa barbara, santa ana, long beach, pasadena, west hollywood, fresno, honolulu, anchorage, new haven, hartford, somerville, albany, syracuse, jersey city, newark, atlantic city`,
  canada: `toronto, montreal, vancouver, ottawa, calgary, edmonton, winnipeg, quebec city, saskatoon, kelowna, kitchener, mississauga, laval, gatineau, sherbrooke, moncton`,
  germanSpeaking: `berlin, hamburg, munchen, munich, koln, cologne, frankfurt, frankfurt am main, stuttgart, dusseldorf, leipzig, dresden, hannover, bremen,
    dortmund, essen, bochum, oberhausen, gelsenkirchen, duisburg, wuppertal, bonn, aachen, munster, bielefeld, osnabruck, braunschweig, kiel, lubeck, rostock,
    potsdam, magdeburg, erfurt, jena, chemnitz, kassel, wiesbaden, mainz, darmstadt, offenbach, mannheim, heidelberg, karlsruhe, freiburg, saarbrucken, ulm,
    augsburg, regensburg, wurzburg, erlangen, nurnberg, wien, vienna, graz, linz, salzburg, innsbruck, zurich, basel, bern, luzern, winterthur,
    st. gallen, dornbirn, klagenfurt, oldenburg, gottingen, wolfsburg, flensburg, schwerin, cottbus, weimar, krefeld, monchengladbach, leverkusen, paderborn, koblenz, trier,
    kaiserslautern, ludwigshafen, ludwigsburg, heilbronn, tubingen, reutlingen, konstanz, ingolstadt, bamberg, bayreuth, passau, furth, aschaffenburg, marburg, nuremberg`,
  frenchSpeaking: `paris, nanterre, saint-denis, boulogne-billancourt, lyon, villeurbanne, marseille, lille, bordeaux, toulouse, nantes, rennes, strasbourg,
    montpellier, nimes, toulon, grenoble, saint-etienne, clermont-ferrand, dijon, metz, reims, amiens, rouen, caen, le havre, le mans, brest, angers, orleans,
    limoges, la rochelle, geneve, geneva, lausanne, bruxelles, brussels, liege, esch-sur-alzette,
    aix-en-provence, avignon, perpignan, biarritz, poitiers, besancon, mulhouse, annecy, chambery, roubaix, tourcoing, lorient, montreuil, floirac, saint-herblain, namur, charleroi, fribourg, montreux`,
  dutchSpeaking: `amsterdam, rotterdam, utrecht, den haag, the hague, tilburg, eindhoven, groningen, nijmegen, haarlem, leiden, arnhem, breda, den bosch,
    zwolle, deventer, enschede, hengelo, maastricht, leeuwarden, amersfoort, alkmaar, brussel, antwerpen, antwerp, gent, ghent, brugge, leuven, hasselt, kortrijk,
    's-hertogenbosch, apeldoorn, almere, delft, dordrecht, zoetermeer, hilversum, heerlen, venlo, helmond, mechelen, oostende`,
  iberia: `madrid, barcelona, badalona, valencia, sevilla, seville, bilbao, barakaldo, malaga, zaragoza, granada, cordoba, cadiz, murcia, alicante, palma,
    valladolid, salamanca, pamplona, san sebastian, donostia, vitoria-gasteiz, santander, gijon, oviedo, vigo, a coruna, santiago de compostela, girona,
    almeria, huelva, jaen, marbella, fuengirola, cartagena, albacete, castellon, tarragona, lleida, logrono, burgos, ourense, pontevedra, badajoz, caceres, las palmas,
    las palmas de gran canaria, santa cruz de tenerife, palma de mallorca, lisboa, lisbon, porto`,
  restOfEurope: `milano, milan, roma, rome, bologna, torino, firenze, napoli, copenhagen, kobenhavn, aarhus, stockholm, goteborg, gothenburg, malmo, oslo,
    bergen, helsinki, reykjavik, prague, praha, warsaw, warszawa, krakow, budapest, zagreb, athens, istanbul`,
  latinAmerica: `mexico city, ciudad de mexico, cdmx, guadalajara, monterrey, bogota, medellin, lima, buenos aires, caba, montevideo, santiago, sao paulo, rio de janeiro,
    zapopan, puebla, queretaro, tijuana, merida, quito, asuncion, la plata, valparaiso, vina del mar`,
  asiaPacific: `sydney, melbourne, brisbane, perth, adelaide, canberra, hobart, auckland, wellington, christchurch, dunedin, gold coast, wollongong, geelong, fremantle, kobe, sendai, hiroshima, saitama, chiba, tokyo, osaka, nagoya, yokohama, kyoto,
    fukuoka, sapporo, seoul, taipei, bangkok, manila, jakarta, mumbai, singapore, 東京, 大阪, 名古屋, 横浜, 福岡, 札幌, 京都, 神戸, 仙台, 広島, 千葉, さいたま, 川崎, 新潟, 金沢, 静岡, 岡山, 高松, 熊本, 那覇`,
};

const CITIES = new Set(
  Object.values(CITIES_BY_AREA).flatMap(names => names.split(/,\s+/)),
);

const ARTICLE = /^(?:the|d[ai][se]|de|het|l[ae]|el) /i;

export function isKnownCity(text: string): boolean {
  return CITIES.has(matchKey(text));
}

/** The city that a name ends in: "Stadthalle Kassel". In Japanese it takes two characters, at either end. */
export function cityEnding(name: string): string | undefined {
  const words = name.replace(ARTICLE, '').split(' ').slice(1);
  return [
    words.slice(-2),
    words.slice(-1),
    [name.slice(-2)],
    [name.slice(0, 2)],
  ]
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
