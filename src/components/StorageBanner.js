import { STORAGE_PROBLEMS } from '../data/messages';
import useSavedData from '../hooks/useSavedData';
import Banner from './ui/Banner';

export default function StorageBanner() {
  const problem = useSavedData((saved) => saved.problem);
  return <Banner testID="storage-notice" title={STORAGE_PROBLEMS[problem]} />;
}
