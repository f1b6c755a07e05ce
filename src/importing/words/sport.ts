import {cityStarting} from './cities';
import {wholeWord} from './patterns';
import {VENUE_WORD} from './places';

export const SPORT =
  wholeWord(`vs\\.?, versus, nba, wnba, nfl, nhl, mlb, mls, ncaa, ufc, wwe, fc, uefa, fifa, bundesliga,
  (?:premier|champions|europa) league, la ?liga, eredivisie, football, soccer, basketball, baseball, (?:ice )?hockey, rugby, cricket,
  tennis, golf, darts, snooker, boxing, wrestling, grand prix, playoffs?, regular season, kick-?off, tip-?off, fu(?:ß|ss)ball,
  f[úu]tbol, voetbal, monster jam, (?:australian|us|french) open, six nations, world cup, match ?day, (?<=s )(?:game|match)$, season ticket, ansto(?:ß|ss), anpfiff, (?:heim)?spiel(?:tag)?, dauerkarte,
  coup d['’]envoi, ligue [12], partido, jornada, wedstrijd, aftrap, handball, volleyball, eishockey, netball, afl, nrl, formula (?:1|one), motogp, top 14, baloncesto, liga mx, lucha libre, 観戦, 野球, サッカー, 大相撲, 試合開始, プロレス`);

export const SPORTS_GROUND = wholeWord(
  `arena, \\w*stadi(?:um|on), stade, estadio, field, park, ground, cent(?:er|re), garden, court, circuit, club, \\w*dome`,
);

const TEAM = wholeWord(
  `lakers, clippers, warriors, celtics, knicks, nets, bulls, 76ers, raptors, mavericks, nuggets, yankees, mets, dodgers, cubs, astros,
  padres, phillies, (?:red|white) sox, blue jays, 49ers, seahawks, packers, steelers, patriots, broncos, bruins, blackhawks, canucks, canadiens, maple leafs,
  oilers, flames, penguins, flyers, sabres, islanders, cavaliers, pacers, pistons, grizzlies, timberwolves, trail blazers, mariners, orioles, brewers, braves, marlins,
  diamondbacks, bengals, buccaneers, chargers, vikings`,
  'gi',
);

/** "A vs B", or a known team at another. Unlike a sport's name, which a band may share, this settles it. */
export function isFixture(title: string): boolean {
  const teams = title.match(TEAM) ?? [];
  return (
    /\S (?:vs?\.?|versus|gegen|contre) \S/i.test(title) ||
    isBetweenCities(title) ||
    teams.length >= (/ (?:at|@) /.test(title) ? 1 : 2)
  );
}

/** "Denver Otters at Boston Pilots" */
function isBetweenCities(title: string): boolean {
  const sides = title.split(/ (?:at|@) /);
  return (
    sides.length === 2 &&
    sides.every(
      side =>
        side.endsWith('s') && cityStarting(side) && !VENUE_WORD.test(side),
    )
  );
}
