import type { AccountKind } from '@balam/contract/primitives';
import type { TransactionType } from '@balam/contract/transactions';
import type { TextFormatter } from '../textFormatter.ts';
import type { BaseDetails, NotificationKind } from './kind.ts';

export interface SpendDetails extends BaseDetails {
  transactionId?: string;
  transactionType: Exclude<TransactionType, 'topup'>;
  accountKind?: AccountKind;
  /** Signed for an adjustment, and unsigned otherwise. */
  amount: number;
  /** The item names, or the place or reason of a transaction without items. */
  subject: string;
}

const TITLES = {
  purchase: {
    ru: '{name}: покупка на {amount}',
    tt: '{name}: сатып алу, {amount}',
    en: '{name} spent {amount}',
  },
  transit: {
    ru: '{name}: поездка за {amount}',
    tt: '{name}: юл хакы {amount}',
    en: '{name} paid {amount} for a ride',
  },
  refund: {
    ru: '{name}: возврат {amount}',
    tt: '{name}: {amount} кире кайтарылды',
    en: '{name} was refunded {amount}',
  },
};
const ADJUSTMENT_TITLES = {
  wallet: {
    ru: '{name}: корректировка кошелька, {amount}',
    tt: '{name}: янчык төзәтмәсе, {amount}',
    en: '{name}: wallet adjusted by {amount}',
  },
  transport: {
    ru: '{name}: корректировка транспортного счёта, {amount}',
    tt: '{name}: транспорт хисабы төзәтмәсе, {amount}',
    en: '{name}: transport balance adjusted by {amount}',
  },
};

function buildTitle(
  { transactionType, accountKind = 'wallet', amount }: SpendDetails,
  { fillTemplate, formatMoney, formatSignedMoney }: TextFormatter,
): string {
  return transactionType === 'adjustment'
    ? fillTemplate(ADJUSTMENT_TITLES[accountKind], { amount: formatSignedMoney(amount) })
    : fillTemplate(TITLES[transactionType], { amount: formatMoney(amount) });
}

export const spendKind: NotificationKind<SpendDetails> = {
  toggle: 'spending',
  buildContent: (details, formatter) => ({
    title: buildTitle(details, formatter),
    detail: details.subject,
    transactionId: details.transactionId,
    transactionType: details.transactionType,
    accountKind: details.accountKind,
  }),
};
