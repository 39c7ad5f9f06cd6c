import { foldText } from '@wellness/core';

// The words around "email" or "phone" that say whose it is. Only those listed here leave it the client's own.

const setOf = (words: string): Set<string> => new Set(words.split(/\s+/).map(foldText));

/** Words for the client, or for nothing at all. "Patient's e-mail 1 - Value" is "email". */
export const FILLERS = setOf(
  `client clients customer customers patient patients invitee appointment appt booking primary main default value
  number numbers no nr num numero nummer of the de du del la da do di des your kunde kunden cliente paciente klant`,
);

/** Words for the client in one file, and for a companion in another. The column of names tells which. */
export const ROLES = setOf(
  'guest guests student students member members attendee attendees participant participants',
);

/** What a form or a sheet adds to explain a field, as in "Date of birth (dd/mm/yyyy)". */
export const HINTS = setOf(
  `optional required please enter if any known s full legal first last and dd mm mmm yy yyyy d m y tt jj jjjj aaaa ddmmyyyy mmddyyyy
  yyyymmdd with incl including country area code international formatted`,
);

/** Which of a person's own numbers or addresses it is. */
export const KINDS = setOf(
  `home house work business office personal private own day daytime night evening other second secondary alternate
  alternative alt additional best preferred pref current direct contact contacts to reach call text sms you at on for or what
  is address addresses voice iphone internet icloud gmail e h w c t p privat geschäftlich dienstlich arbeit büro
  adresse kontakt domicile fixe travail bureau personnel perso professionnel principal casa fijo trabajo contacto contato
  fixo trabalho residencial comercial fisso lavoro ufficio indirizzo direccion endereco thuis werk privé adres vast hem
  arbete 自宅 勤務先 番号`,
);

const OTHER_PEOPLE = new RegExp(
  `^(?:${`gp doctor dr physician surgery dentist midwife consultant specialist partner spouse wife husband parent mother mum
  mom father dad child children son daughter sister brother sibling relative friend neighbou?r guardian carer caregiver
  kin nok emergency ice assistant manager referrer payer hausarzt arzt partnerin mutter vater eltern betreuer medecin
  conjoint tuteur medico pareja conyuge tutor madre padre coniuge responsavel huisarts ouder`.replace(
    /\s+/g,
    '|',
  )})s?$`,
);

export const namesSomeoneElse = (words: string[]): boolean => words.some((word) => OTHER_PEOPLE.test(word));

/** Without case, accents or digits. */
export function wordsOf(text: string): string[] {
  return foldText(text.slice(0, 200).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2')).match(/[\p{L}\p{M}]+/gu) ?? [];
}
