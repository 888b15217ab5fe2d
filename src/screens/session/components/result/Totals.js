import TotalsCard from './TotalsCard';
import useStats from '../../../../hooks/useStats';

/** The totals have this session in them, so mount this only once it is saved. */
export default function Totals() {
  return <TotalsCard {...useStats().stats} />;
}
