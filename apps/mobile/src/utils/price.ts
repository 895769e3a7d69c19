export const PRICE_BANDS = [1, 2, 3, 4] as const;
export type PriceBand = (typeof PRICE_BANDS)[number];

const COUNTRY_CODES_BY_SYMBOL = {
  '¥': 'CN JP',
  '€': 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA XK',
  '£': 'GB GG GI IM JE',
  '₩': 'KR',
  '฿': 'TH',
  '₫': 'VN',
  '₱': 'PH',
  '₹': 'IN',
  '₺': 'TR',
  '₪': 'IL',
};

/** Returns "¥¥" in the currency sign of `countryCode`, or null without a band. */
export function formatPriceBand(
  band: number | null | undefined,
  countryCode: string,
): string | null {
  if (!band) return null;
  const entry = Object.entries(COUNTRY_CODES_BY_SYMBOL).find(([, codes]) =>
    codes.includes(countryCode),
  );
  return (entry?.[0] ?? '$').repeat(band);
}
