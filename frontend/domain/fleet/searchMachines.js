/** @import { FleetMachine } from './fleet' */

// Unicode normalisation does not map these characters to the letter that a user types for them.
const BASE_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  ø: 'o',
  œ: 'oe',
  đ: 'd',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
  '×': 'x',
};
// Without these, "rtx4090" finds "RTX 4090", "atlas 01" finds "atlas-01" and "Bob’s" finds "Bob's".
const IGNORED_CHARACTERS = /[\u0300-\u036f\u200b-\u2015\u2018-\u201f\u02bc'"`#._-]/g;
// A space, or the position after the GPU count in "4x4090".
const WORD_BOUNDARY = /\s+|(?<=\dx)(?=\d)/;
const FIELD_SEPARATOR = '\n';
const RANKS = { equalsField: 0, containsPhrase: 1, containsWords: 2 };

function normalizeText(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(/[ßæøœđıłς×]/g, (letter) => BASE_LETTERS[letter]);
}

function getSearchFields({ name, hostname, id, gpuCount, gpuName }) {
  const gpuModel = `${gpuCount ? `${gpuCount}x` : ''}${gpuName ?? ''}`;
  return normalizeText([name, hostname, id, gpuModel].join(FIELD_SEPARATOR))
    .split(FIELD_SEPARATOR)
    .map((field) => field.replace(/\s/g, ''));
}

function getMatchRank(fields, words) {
  const containsText = (text) => fields.some((field) => field.includes(text));
  const phrase = words.join('');
  if (fields.includes(phrase)) return RANKS.equalsField;
  if (containsText(phrase)) return RANKS.containsPhrase;
  return words.every(containsText) ? RANKS.containsWords : null;
}

/**
 * Returns the machines whose name, nickname, id or GPU model contain every word of `query`,
 * ignoring case, accents and punctuation. An exact match comes first, then the machines that
 * contain the whole query in one field. Equal matches keep their order.
 * @param {FleetMachine[]} machines
 * @param {string} query
 * @returns {FleetMachine[]}
 */
export function searchMachines(machines, query) {
  const words = normalizeText(query).split(WORD_BOUNDARY).filter(Boolean);
  if (words.length === 0) return machines;
  return machines
    .map((machine) => ({ machine, rank: getMatchRank(getSearchFields(machine), words) }))
    .filter(({ rank }) => rank !== null)
    .sort((first, second) => first.rank - second.rank)
    .map(({ machine }) => machine);
}
