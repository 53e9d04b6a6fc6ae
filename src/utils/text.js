export function collapseWhitespace(text) {
  return text.trim().replace(/\s+/g, ' ');
}

export function truncateText(text, maxLength) {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1).trimEnd()}…` : text;
}

/** `1 adult`, `2 adults` */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts with a middle dot. */
export function joinParts(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function getInitials(name) {
  const words = collapseWhitespace(name).split(' ').slice(0, 2);
  return words.map(word => [...word][0]?.toUpperCase()).join('');
}

/** `Rohan Iyer` */
export function formatName({ firstName, lastName }) {
  return `${firstName} ${lastName}`.trim();
}

/** `Mr Rohan Iyer` */
export function formatTitledName(traveller) {
  return `${traveller.title} ${formatName(traveller)}`;
}

/** `Meera Nair +1`, without those who were cancelled. */
export function formatParty(allTravellers) {
  const travellers = allTravellers.filter(traveller => !traveller.isCancelled);
  const otherCount = travellers.length - 1;
  return formatName(travellers[0]) + (otherCount > 0 ? ` +${otherCount}` : '');
}

export function capitalize(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `+91 98765 43210` for an Indian number in E.164. Any other text is unchanged. */
export function formatMobile(mobile) {
  return mobile.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
