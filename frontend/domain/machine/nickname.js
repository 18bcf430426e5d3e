const MAX_NICKNAME_LENGTH = 40;

/**
 * Normalises a typed nickname. Blank text gives null, which removes the nickname.
 * @param {string} text
 * @returns {{ nickname?: string | null, errorMessage?: string }}
 */
export function parseNickname(text) {
  const nickname = text.replace(/\s+/g, ' ').trim();
  if ([...nickname].length > MAX_NICKNAME_LENGTH) {
    return { errorMessage: `Use ${MAX_NICKNAME_LENGTH} characters or fewer.` };
  }
  return { nickname: nickname || null };
}
