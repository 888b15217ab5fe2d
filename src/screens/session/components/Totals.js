import { useStats } from '../../../hooks/useHistory';
import TotalsCard from './TotalsCard';

/** The totals have this session in them, so mount this only once it is saved. */
export default function Totals() {
  return <TotalsCard {...useStats()} />;
}
