// Not a title ("Dr."), a surname before a comma, a number or an emoji.
const FIRST_NAME_PATTERN = /^[^!-@[-`{-~\u2000-\u2bff\ud800-\udfff].*[^.,]$/;

function getFirstName(fullName) {
  const [firstWord] = fullName.trim().split(/\s+/);
  return FIRST_NAME_PATTERN.test(firstWord) ? firstWord : fullName.trim();
}

const isSameContact = (first, second) =>
  first.contactLookupKey === second.contactLookupKey;

const haveSameFirstName = (first, second) =>
  getFirstName(first.contactName).toLowerCase() ===
  getFirstName(second.contactName).toLowerCase();

/**
 * Returns the first name of action's contact, or the full name when another
 * contact in slots shares it. Returns null for an action without a contact.
 */
export function getContactCaption(action, slots) {
  if (!action.contactName) {
    return null;
  }
  const isAmbiguous = slots.some(
    ({action: other}) =>
      other.contactName &&
      !isSameContact(action, other) &&
      haveSameFirstName(action, other),
  );
  return isAmbiguous ? action.contactName : getFirstName(action.contactName);
}
