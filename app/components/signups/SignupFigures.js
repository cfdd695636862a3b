import { formatMoney, isZeroAmount } from '@bunkside/rules/money.js';
import FigureStrip from '../FigureStrip';

/** Returns the first that applies of refunds due, then kept money, then arrivals. */
function getThirdFigure({ activity: { currency }, signups, refundsDueTotal, keptTotal }) {
  if (!isZeroAmount(refundsDueTotal)) {
    return { label: 'Refunds due', value: formatMoney(refundsDueTotal, currency), tone: 'warning' };
  }
  if (!isZeroAmount(keptTotal)) return { label: 'Also kept', value: formatMoney(keptTotal, currency) };
  return { label: 'Arrived', value: signups.filter((signup) => signup.arrived).length };
}

export default function SignupFigures({ list }) {
  const { signupCount, capacity, currency } = list.activity;
  const figures = [
    { label: 'Signed up', value: capacity ? `${signupCount}/${capacity}` : signupCount },
    { label: 'Paid total', value: formatMoney(list.paidTotal, currency) },
    getThirdFigure(list),
  ];
  return <FigureStrip figures={figures} />;
}
