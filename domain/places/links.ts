/** Returns an `http` or `https` URL, or null for any other value. A bare host gets `https`. */
export function toWebsiteUrl(website: string): string | null {
  const text = website.trim();
  if (/^https?:\/\/[^\s/]+\S*$/i.test(text)) return text;
  const isBareHost = /^[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+([/?#]\S*)?$/u.test(text);
  return isBareHost ? `https://${text}` : null;
}

/** Returns a `tel` URL for the first number in `phone`, or null when it has none. */
export function toPhoneUrl(phone: string): string | null {
  // "(0)" marks a trunk prefix that is not dialled after a country code.
  const [firstNumber = ''] =
    /\+?\(?\d[\d\s().\-–/]*/.exec(phone.replace(/^(\+\d+)\s*\(0\)/, '$1')) ?? [];
  const digits = firstNumber.replace(/[^\d+]/g, '');
  return /^\+?\d{5,15}$/.test(digits) ? `tel:${digits}` : null;
}
