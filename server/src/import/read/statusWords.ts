import { foldText } from '@wellness/core';
import { remembered } from './values';

/**
 * What a file's word says of a visit. `booked` says nothing of whether a past one took place. `unattended` is a
 * no-show only once its time has passed, since products also write "Not arrived" beside every visit still to come.
 */
export type WrittenStatus =
  'booked' | 'requested' | 'completed' | 'unattended' | 'no_show' | 'cancelled' | 'waitlisted';

const TOOK_PLACE =
  'complet|done\\b|finish|attend|arriv|check(ed)?[ -]?(in|out)|signed in|started|in progress|erledigt|abgeschlossen|erschienen|anwesend|wahrgenommen|termin(?:ee?|ad[oa]|at[oa])\\b|effectu|honor|realizad|conclu|finalizad|asisti|voltooid|aanwezig';
const NOT =
  'not?|non|never|failed|unable|(could|can|wo|has|was)nt|cant|cannot|nicht|nao|niet|pas|sin|ej|ikke|nie';

/** Tried in order, and the first pattern that matches wins. */
const STATUS_WORDS: [WrittenStatus, RegExp][] = [
  [
    'no_show',
    /no[ -]?show|missed|did ?(nt|not)(?! pay| confirm| cancel)|fail(ed|ure) to (attend|arrive|show|appear|turn)|\b(dna|fta|uta|cna|wnb)\b|not brought|^n\/?s$|absent|ausente|assente|abwesend|afwezig|nicht erschienen|no asisti|no se present|non presenta|nao compareceu|niet (gekomen|verschenen)|faltou/,
  ],
  [
    'cancelled',
    /(?<!not |un)cancel|^cxl|declin|denied|reject|delet|void|archived|resched|postpon|called off|withdr|abgesagt|verschoben|storn|an+ul|disdett|afgezegd|avbok|odwolan|отмен/,
  ],
  [
    'unattended',
    new RegExp(
      `\\b(?:(?:${NOT})[ -](?:(?:to|yet|been|able|fully|ha|se) )*|(?:yet to|to be|awaiting) |un-?|in)(?:${TOOK_PLACE}|show|seen|present|turn|came|come|here|held|treated|venu)`,
    ),
  ],
  ['waitlisted', /wait(ing)? ?list|warteliste|liste dattente|lista de espera/],
  [
    'booked',
    /confirm|bestatigt|conferma|bevestigd|^(new|open|active|normal|ok|upcoming|tentative|accepted|approved|unpaid|not paid|not cancell?ed|ready to start)$|booked|schedul|reserv|gebucht|geplant|agendad|programad|prenotat|prevu|attending|(will|to) (attend|be)/,
  ],
  ['requested', /request|pending|need(s)? accept|awaiting|angefragt|pendiente|pendente|en attente/],
  ['completed', new RegExp(`\\b(?:${TOOK_PLACE})|^(show|seen|paid|closed|final|present)`)],
];

/** Null for a word that is not known. */
export const statusIn = remembered((cell): WrittenStatus | null => {
  const text = foldText(cell.slice(0, 100));
  return STATUS_WORDS.find(([, words]) => words.test(text))?.[0] ?? null;
});
