import { calculateBalance, type PlayAmounts } from '@rokuscope/shared';
import { parseNumberFields } from '@/utils/parse-number-fields';

/** Two amounts, their units ('yen' or 'medals') and the rates. */
type ResultValues = Record<string, string>;

/** An investment of both cash and medals, which only an import creates, is shown as its value in yen. */
export function createResultValues(result: PlayAmounts): ResultValues {
  const { investmentYen, payoutYen } = calculateBalance(result);
  const isInvestmentInMedals = result.investment === 0 && result.investmentMedals > 0;
  const isPayoutInMedals = result.receivedYen === undefined && result.payout > 0;
  return {
    investment: String((isInvestmentInMedals ? result.investmentMedals : investmentYen) || ''),
    investmentUnit: isInvestmentInMedals ? 'medals' : 'yen',
    payout: String((isPayoutInMedals ? result.payout : payoutYen) || ''),
    payoutUnit: isPayoutInMedals ? 'medals' : 'yen',
    lendingRate: String(result.lendingRate),
    exchangeRate: String(result.exchangeRate),
  };
}

export function readResultValues(values: ResultValues): PlayAmounts {
  const { investment, payout, lendingRate, exchangeRate } = parseNumberFields(values);
  return {
    ...(values.investmentUnit === 'yen'
      ? { investment, investmentMedals: 0 }
      : { investment: 0, investmentMedals: investment }),
    ...(values.payoutUnit === 'yen'
      ? { payout: 0, receivedYen: payout }
      : { payout, receivedYen: undefined }),
    lendingRate,
    exchangeRate,
  };
}
