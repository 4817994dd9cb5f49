import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { ja } from 'date-fns/locale/ja';
import { vi } from 'date-fns/locale/vi';

const LOCALES = { en: enUS, es, ja, vi };

/** Formats the local time of day, such as "5:00 PM", in `interfaceLang`. */
export function formatTime(timeMs, interfaceLang) {
  return format(timeMs, 'p', { locale: LOCALES[interfaceLang] });
}

/** Formats the local date, such as "Jan 11, 2027", in `interfaceLang`. */
export function formatDate(timeMs, interfaceLang) {
  return format(timeMs, 'PP', { locale: LOCALES[interfaceLang] });
}
