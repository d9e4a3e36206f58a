import { useTranslation } from 'react-i18next';
import { formatDate, formatPrice } from '../utils/format';

interface Format {
  price(offer: { price: number | null; currency: string | null }): string | undefined;
  date(timestamp: string): string;
}

export function useFormat(): Format {
  const { language } = useTranslation().i18n;
  return {
    price: ({ price, currency }) => (price === null ? undefined : formatPrice(price, currency, language)),
    date: (timestamp) => formatDate(timestamp, language),
  };
}
