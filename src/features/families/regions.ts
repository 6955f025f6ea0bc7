/** "ZZ" is the code for an unknown region. */
export const COUNTRIES = ['GB', 'US', 'AU', 'CA', 'IE', 'NZ', 'ZZ'] as const;

export const COMMON_CURRENCIES =
  'GBP USD EUR AUD CAD NZD AED BRL CHF CNY CZK DKK HKD ILS INR JPY KES KRW KWD MXN NGN NOK PLN SEK SGD UAH ZAR'.split(
    ' ',
  );

// Hermes cannot list the time zones. The device's own zone is always offered as well.
export const COMMON_TIME_ZONES = [
  'Africa/Johannesburg Africa/Lagos Africa/Nairobi America/Anchorage America/Chicago',
  'America/Denver America/Edmonton America/Halifax America/Los_Angeles America/Mexico_City',
  'America/New_York America/Phoenix America/Regina America/Sao_Paulo America/St_Johns',
  'America/Toronto America/Vancouver America/Winnipeg Asia/Dubai Asia/Hong_Kong Asia/Kolkata',
  'Asia/Singapore Asia/Tokyo Australia/Adelaide Australia/Brisbane Australia/Darwin',
  'Australia/Hobart Australia/Melbourne Australia/Perth Australia/Sydney Europe/Athens',
  'Europe/Berlin Europe/Dublin Europe/London Europe/Paris Pacific/Auckland Pacific/Honolulu',
].flatMap((line) => line.split(' '));

/** Returns "America/New York" for "America/New_York". */
export function formatTimeZone(timeZone: string): string {
  return timeZone.replaceAll('_', ' ');
}
