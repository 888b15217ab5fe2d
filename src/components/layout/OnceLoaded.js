import useSavedData from '../../hooks/useSavedData';
import Busy from '../ui/Busy';

/** Holds back what would look empty, and so be wrong, before the launch read ends. */
export default function OnceLoaded({ children }) {
  const isLoaded = useSavedData((saved) => saved.isLoaded);
  return isLoaded ? children : <Busy label="Opening your records…" />;
}
