import {wholeWord} from './patterns';

export interface Seller {
  name: string;
  /** Most of what it sells is not music, so its name alone proves little. */
  sellsAnything: boolean;
}

const MUSIC_SELLERS = `Ticketmaster, Live Nation, AXS, DICE, See Tickets, TicketWeb, StubHub, Eventim, Songkick,
  Bandsintown, SeatGeek, Vivid Seats, viagogo, Etix, Tixr, Ticketfly, Front Gate Tickets, TickPick, Gametime, ShowClix,
  Prekindle, Lyte, CashorTrade, Gigantic Tickets, Skiddle, WeGotTickets, Ticketline, Twickets, TicketSwap, Gigs and Tours,
  Resident Advisor, Fatsoma, Ents24, Ticketek, Moshtix, Oztix, Fnac Spectacles, France Billet, Digitick, Reservix,
  ADticket, oeticket, Ticketcorner, TicketOne, Vivaticket, Wegow, Paylogic, Eventix, Tickster, Billetlugen, Ticket Pia,
  SimpleTix, Freshtix, HoldMyTicket, Ticketsauce, Tixel, Tixforgigs, Koka36, Ticketea, Entradium, Ticketportal, Ticketkantoor,
  LivePocket, Lawson Ticket, eplus, Interpark, BookMyShow`;
const GENERAL_SELLERS = `Eventbrite, Ticket Tailor, TicketSource, Billetto, Humanitix, Weezevent, HelloAsso, Billetweb, pretix, Showpass, TicketLeap, TryBooking, Peatix, Brown Paper Tickets`;

/** Domains and spellings that the name does not give. */
const ALIASES: Record<string, string> = {
  'gigantic.com': 'Gigantic Tickets',
  'ra.co': 'Resident Advisor',
  'shotgun.live': 'Shotgun',
  'entradas.com': 'Entradas.com',
  'tickets.com': 'Tickets.com',
  'last.fm': 'Last.fm',
  'pia.jp': 'Ticket Pia',
  'l-tike.com': 'Lawson Ticket',
  チケットぴあ: 'Ticket Pia',
  ローチケ: 'Lawson Ticket',
  イープラス: 'eplus',
};

const keyOf = (name: string): string => name.toLowerCase().replaceAll(' ', '');
const namesIn = (table: string): string[] => table.split(/,\s+/);

const SPELLINGS: [string, Seller][] = [
  ...namesIn(MUSIC_SELLERS).map((name): [string, Seller] => [
    name,
    {name, sellsAnything: false},
  ]),
  ...namesIn(GENERAL_SELLERS).map((name): [string, Seller] => [
    name,
    {name, sellsAnything: true},
  ]),
  ...Object.entries(ALIASES).map(([alias, name]): [string, Seller] => [
    alias,
    {name, sellsAnything: false},
  ]),
];
const SELLERS = new Map(
  SPELLINGS.map(([spelling, seller]) => [keyOf(spelling), seller]),
);
const ANY_SELLER = wholeWord(
  SPELLINGS.map(([spelling]) =>
    spelling.replaceAll('.', '\\.').replaceAll(' ', ' ?'),
  ).join(', '),
  'gi',
);

/** "dice" is also a game piece, and Spanish for "says". */
const DICE_THE_SELLER =
  /\bDICE\b|[Dd]ice(?:\.fm| app| tickets?)|\b(?:on|via|from|in) [Dd]ice\b|^Dice$/m;

export function findSeller(text: string): Seller | undefined {
  const key = text
    .match(ANY_SELLER)
    ?.map(keyOf)
    .find(found => found !== 'dice' || DICE_THE_SELLER.test(text));
  return key ? SELLERS.get(key) : undefined;
}
