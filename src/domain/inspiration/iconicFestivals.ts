import type {TCountryCode} from 'countries-list';

type Row = [name: string, city: string, country: TCountryCode, line: string];

// prettier-ignore
export const ICONIC_FESTIVALS: Row[] = [
  ['Glastonbury', 'Pilton', 'GB', 'A dairy farm becomes a city, with a pyramid at its heart.'],
  ['Primavera Sound', 'Barcelona', 'ES', 'Record-shop taste beside the sea, until the sun comes up.'],
  ['Roskilde Festival', 'Roskilde', 'DK', 'An orange canopy, an army of volunteers, and profits given away.'],
  ['Montreux Jazz Festival', 'Montreux', 'CH', 'Far more than jazz, on the shore of Lake Geneva.'],
  ['Sziget', 'Budapest', 'HU', 'Half of Europe camps on an island in the Danube.'],
  ['Tomorrowland', 'Boom', 'BE', 'Dance music on stages built like fairy tales.'],
  ['Rock Werchter', 'Werchter', 'BE', 'A Flemish village that books the biggest bands on earth.'],
  ['Wacken Open Air', 'Wacken', 'DE', 'Metal’s yearly pilgrimage, whatever the mud.'],
  ['Hellfest', 'Clisson', 'FR', 'Flames and rusted steel among the Muscadet vines.'],
  ['Green Man', 'Crickhowell', 'GB', 'A Welsh mountain for a backdrop, and an effigy to burn at the end.'],
  ['Reading Festival', 'Reading', 'GB', 'Britain’s end-of-summer rite of passage.'],
  ['Iceland Airwaves', 'Reykjavík', 'IS', 'New bands in bars and churches, as the long nights draw in.'],
  ['North Sea Jazz', 'Rotterdam', 'NL', 'Jazz, soul and funk, with a hard choice every hour.'],
  ['Le Guess Who?', 'Utrecht', 'NL', 'Artists help pick the bill, and you meet your next obsession.'],
  ['Sónar', 'Barcelona', 'ES', 'Electronic music’s look at what comes next.'],
  ['Øya', 'Oslo', 'NO', 'A green city park, with your own bed a short ride away.'],
  ['Flow Festival', 'Helsinki', 'FI', 'Music, design and serious food in the northern summer.'],
  ['Electric Picnic', 'Stradbally', 'IE', 'Ireland sees the summer out on a country estate.'],

  ['Coachella', 'Indio', 'US', 'Palms, polo fields and the sets that everyone will talk about.'],
  ['Newport Folk Festival', 'Newport', 'US', 'The festival where Dylan plugged in now fills a harbour fort.'],
  ['New Orleans Jazz & Heritage Festival', 'New Orleans', 'US', 'Brass, gospel and crawfish on a racecourse.'],
  ['Lollapalooza', 'Chicago', 'US', 'Grant Park, between the lake and the skyline.'],
  ['Bonnaroo', 'Manchester', 'US', 'Late-night jams on a Tennessee farm.'],
  ['Austin City Limits', 'Austin', 'US', 'A television show that spilled out into Zilker Park.'],
  ['SXSW', 'Austin', 'US', 'Every bar is a stage, and every band plays all week.'],
  ['Telluride Bluegrass Festival', 'Telluride', 'US', 'Banjos in a box canyon, high in the Rockies.'],
  ['Montreal International Jazz Festival', 'Montreal', 'CA', 'Downtown closes to cars and fills with free stages.'],
  ['Vive Latino', 'Mexico City', 'MX', 'The family reunion of rock in Spanish.'],
  ['Reggae Sumfest', 'Montego Bay', 'JM', 'Reggae and dancehall at the source, past sunrise.'],

  ['Rock in Rio', 'Rio de Janeiro', 'BR', 'Queen played the first, and it has thought big ever since.'],
  ['Estéreo Picnic', 'Bogotá', 'CO', 'World headliners meet Colombia’s best, high in the Andes.'],
  ['Rock al Parque', 'Bogotá', 'CO', 'Huge, loud and free to get in.'],
  ['Cosquín Rock', 'Santa María de Punilla', 'AR', 'Flags and Argentine anthems in the hills of Córdoba.'],

  ['Fuji Rock', 'Yuzawa', 'JP', 'Forest paths join the stages of a ski resort, nowhere near Fuji.'],
  ['Summer Sonic', 'Chiba', 'JP', 'One bill, swapped overnight between Tokyo Bay and Osaka.'],
  ['Clockenflap', 'Hong Kong', 'HK', 'Bands by the harbour, with skyscrapers for a light show.'],
  ['Rainforest World Music Festival', 'Kuching', 'MY', 'Workshops by day and concerts by night in Borneo’s jungle.'],
  ['Ziro Festival', 'Ziro', 'IN', 'Bamboo stages above the rice fields of Arunachal Pradesh.'],
  ['Pentaport Rock Festival', 'Incheon', 'KR', 'Korea’s rock fans bring their flags out in the summer heat.'],

  ['WOMADelaide', 'Adelaide', 'AU', 'The world’s music under the fig trees of Botanic Park.'],
  ['Meredith Music Festival', 'Meredith', 'AU', 'One stage on a farm, so nothing ever clashes.'],
  ['Rhythm and Vines', 'Gisborne', 'NZ', 'Meet the new year’s early sunrise in a vineyard.'],

  ['Gnaoua World Music Festival', 'Essaouira', 'MA', 'Gnawa masters jam with guests inside an Atlantic port.'],
  ['Sauti za Busara', 'Zanzibar', 'TZ', 'Live music from across Africa, in Stone Town.'],
  ['Cape Town International Jazz Festival', 'Cape Town', 'ZA', 'South African jazz plays host to the world’s.'],
  ['Bushfire', 'Malkerns', 'SZ', 'Southern Africa gathers in a farming valley.'],
];
