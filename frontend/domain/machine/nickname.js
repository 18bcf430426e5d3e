const MAX_NICKNAME_LENGTH = 40;
// Spaces, control and zero-width characters, lone accents and the blank Braille cell draw nothing.
const VISIBLE_CHARACTER = /[^\p{Z}\p{Cc}\p{Cf}\p{M}\p{Default_Ignorable_Code_Point}\u2800]/u;

/**
 * Reports whether a nickname draws anything. An earlier release stored ones that do not.
 * @param {string | undefined} nickname
 * @returns {boolean}
 */
export function isNicknameVisible(nickname) {
  return VISIBLE_CHARACTER.test(nickname ?? '');
}

/**
 * Normalises a typed nickname. Blank or invisible text gives null, which removes the nickname.
 * @param {string} text
 * @returns {{ nickname?: string | null, errorMessage?: string }}
 */
export function parseNickname(text) {
  const nickname = text.replace(/\s+/g, ' ').trim();
  if ([...nickname].length > MAX_NICKNAME_LENGTH) {
    return { errorMessage: `Use ${MAX_NICKNAME_LENGTH} characters or fewer.` };
  }
  return { nickname: isNicknameVisible(nickname) ? nickname : null };
}
