import {venueNamed, type VenueDraft} from '../../src/domain/venue';

// The acts, songs and venues are real. The shows made from them are not.

export const SONGS_BY_HEADLINER: Record<string, string> = {
  'Fontaines D.C.':
    'Starburster|Jackie Down the Line|Televised Mind|Big Shot|Boys in the Better Land|I Love You|Favourite|Roman Holiday|A Hero’s Death|Romance|Nabokov|Big',
  'Wolf Alice':
    'Bros|Don’t Delete the Kisses|Silk|Smile|Moaning Lisa Smile|The Last Man on Earth|Giant Peach|Lipstick on the Glass|Delicious Things|Yuk Foo',
  'Little Simz':
    'Introvert|Venom|Gorilla|Woman|Point and Kill|Selfish|101 FM|Offence|Boss',
  'Big Thief':
    'Not|Shark Smile|Masterpiece|Paul|Simulation Swarm|Vampire Empire|Mary|Change|Cattails',
  'The National':
    'Bloodbuzz Ohio|Fake Empire|Mr. November|I Need My Girl|Terrible Love|About Today|Light Years|Graceless|England',
  Mogwai:
    'Mogwai Fear Satan|Hunted by a Freak|Rano Pano|Ritchie Sacramento|Remurdered|Auto Rock',
  Björk:
    'Hyperballad|Jóga|Hunter|Pagan Poetry|Isobel|Bachelorette|Hidden Place',
  Radiohead:
    'Everything in Its Right Place|Idioteque|Karma Police|15 Step|Paranoid Android|Reckoner|No Surprises|Let Down',
  'LCD Soundsystem':
    'All My Friends|Dance Yrself Clean|Someone Great|I Can Change|Tribulations|Losing My Edge',
  IDLES:
    'Colossus|Danny Nedelko|Mother|Never Fight a Man with a Perm|Dancer|The Beachland Ballroom',
  'Nilüfer Yanya':
    'Midnight Sun|Stabilise|Heavyweight Champion of the Year|In Your Head|Baby Luv',
  Caribou: 'Can’t Do Without You|Odessa|Sun|Never Come Back|Home|Our Love',
  'St. Vincent':
    'Digital Witness|New York|Los Ageless|Cruel|Cheerleader|Birth in Reverse',
  Slowdive:
    'Alison|When the Sun Hits|Sugar for the Pill|Star Roving|Souvlaki Space Station',
  'Young Fathers': 'Get Up|In My View|I Saw|Shame|Geronimo|Toy',
  'Wet Leg': 'Chaise Longue|Wet Dream|Angelica|Ur Mum|Too Late Now',
};

export const OTHER_HEADLINERS =
  'Beach House|Self Esteem|Jon Hopkins|Khruangbin|Mitski|Four Tet|Alvvays|PJ Harvey|Sampha|Ezra Collective|Squid|Arlo Parks|Bicep|Sharon Van Etten|Japanese Breakfast|Black Country, New Road|King Gizzard & the Lizard Wizard|Sigur Rós|Robyn|Pulp|Loyle Carner|!!!'.split(
    '|',
  );

export const OPENERS =
  'English Teacher|Just Mustard|Sorry|Jockstrap|Dry Cleaning|Caroline|Squid|Porridge Radio|Goat Girl|Lime Garden|Bar Italia|Heartworms|Arlo Parks|Sprints|NewDad|Pillow Queens|Yard Act|Shame|The Orielles|Folly Group|Katy J Pearson|Honeyglaze|Divorce|Blue Bendy|Gurriers|Mandy, Indiana|Fat Dog|Personal Trainer|Chalk|Hinds|Dream Wife|The Big Moon|Westerman|Nubya Garcia|Kokoroko|Billie Marten|Tirzah|Wunderhorse|Deadletter|おとぼけビ～バ～'.split(
    '|',
  );

/** They play only the sample's coming festival. */
export const FESTIVAL_ACTS =
  'Stereolab|Yard Act|Kokoroko|Nubya Garcia|Floating Points|Kelly Lee Owens|Lankum|Mdou Moctar|Waxahatchee|Shame|Overmono|Cate Le Bon|Gwenno|Sudan Archives|Altın Gün|Yo La Tengo|Tirzah|Fat Dog|CMAT|The Orielles|Bdrmm|Mannequin Pussy|Arooj Aftab|Moor Mother|Nia Archives|Weyes Blood|Parquet Courts|Amyl and the Sniffers|Courtney Barnett|Aldous Harding|Tinariwen|Ibibio Sound Machine|Los Bitchos|Wednesday|Deerhoof|Protomartyr|Jessica Pratt|Kae Tempest'.split(
    '|',
  );

export const FRIENDS = ['Priya', 'Tom', 'Zoë', 'Marcus', 'Dad', 'Aiko', 'Femi'];

export const NOTES = [
  'Lost my voice by the third song. Walked down the hill still singing.',
  'Front row by accident. Ears still ringing at breakfast.',
  'The whole room went silent for the quiet one.',
  'Muddy sound at the back, but the encore made up for it.',
  'Missed the last train and would do it again.',
  'Went for the support and stayed for all of it.',
];

function venue(
  name: string,
  city: string,
  country: string,
  capacity: number,
  lat: number,
  lng: number,
): VenueDraft {
  return venueNamed(name, {city, country, capacity, lat, lng});
}

export const ARENA = venue('The O2', 'London', 'GB', 20000, 51.503, 0.003);
export const UNPLACED_CLUB = venueNamed('The Old Malthouse', {
  city: 'Bristol',
  country: 'GB',
});

export const VENUES = [
  venue('Brixton Academy', 'London', 'GB', 4921, 51.465, -0.115),
  venue('The Windmill', 'London', 'GB', 150, 51.454, -0.123),
  venue('Roundhouse', 'London', 'GB', 3300, 51.543, -0.152),
  venue('Alexandra Palace', 'London', 'GB', 10400, 51.594, -0.13),
  venue('KOKO', 'London', 'GB', 1500, 51.535, -0.138),
  venue('Moth Club', 'London', 'GB', 300, 51.546, -0.054),
  ARENA,
  venue('Brudenell Social Club', 'Leeds', 'GB', 400, 53.812, -1.571),
  venue('Paradiso', 'Amsterdam', 'NL', 1500, 52.362, 4.884),
  venue('Barrowland', 'Glasgow', 'GB', 1900, 55.855, -4.237),
  venue('Wembley Stadium', 'London', 'GB', 90000, 51.556, -0.28),
  venue('Vicar Street', 'Dublin', 'IE', 1500, 53.343, -6.278),
  venue('L’Olympia', 'Paris', 'FR', 2000, 48.87, 2.328),
  venue('Columbiahalle', 'Berlin', 'DE', 3500, 52.485, 13.393),
  venue('Bowery Ballroom', 'New York', 'US', 575, 40.72, -73.993),
  venue('Liquidroom', 'Tokyo', 'JP', 900, 35.649, 139.711),
];

export const CINEMA = venue(
  'Prince Charles Cinema',
  'London',
  'GB',
  300,
  51.511,
  -0.13,
);
export const FESTIVAL_FIELD = venue(
  'Glanusk Park',
  'Crickhowell',
  'GB',
  25000,
  51.871,
  -3.176,
);
