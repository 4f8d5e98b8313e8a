import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import { accept, type Parsed, refuse } from './parsed';
import { tidyLine } from './text';

type Network = 'Airtel Money' | 'TNM Mpamba';

export function networkOf(phone: string): Network | null {
  if (/^\+2659[89]/.test(phone)) return 'Airtel Money';
  if (/^\+2658[89]/.test(phone)) return 'TNM Mpamba';
  return null;
}

/** Reads a Malawi mobile number into its +265… form. */
export function parsePhone(typed: string): Parsed<string> {
  const phone = parsePhoneNumberFromString(tidyLine(typed), 'MW');
  return phone?.isValid() && networkOf(phone.number)
    ? accept(phone.number)
    : refuse('Enter a Malawi mobile number, like 0991 23 45 67.');
}

export const formatPhone = (phone: string): string =>
  parsePhoneNumberFromString(phone)?.formatNational() ?? phone;

export const formatWallet = (phone: string): string =>
  `${networkOf(phone)} · ${formatPhone(phone)}`;
